import type * as en from '../en/recovery';

export const recovery: typeof en.recovery = {};
