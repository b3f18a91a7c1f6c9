import { RECORD_TYPES } from '../domain/records/record';

/** The type of a row of `records`. It comes from `data` when the column `type` is damaged. */
export const RECORD_TYPE_EXPRESSION = `iif(type IN ('${RECORD_TYPES.join("', '")}') OR NOT json_valid(data), type, data ->> 'type')`;
