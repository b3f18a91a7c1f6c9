import type * as en from '../en/map';

export const map: typeof en.map = {};

export const mapErrors: typeof en.mapErrors = {};
