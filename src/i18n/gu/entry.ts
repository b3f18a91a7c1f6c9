import type * as en from '../en/entry';

export const entry: typeof en.entry = {};
