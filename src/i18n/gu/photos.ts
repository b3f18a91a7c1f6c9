import type * as en from '../en/photos';

export const photos: typeof en.photos = {};

export const photoErrors: typeof en.photoErrors = {};
