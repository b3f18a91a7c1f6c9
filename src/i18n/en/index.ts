import { mergeTables } from '../mergeTables';
import * as features from './features';

export const en = mergeTables(features);
