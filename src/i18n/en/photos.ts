export const photos = {};

export const photoErrors = {};
