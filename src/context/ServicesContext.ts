import type { Adapters } from '../adapters';
import type { AppServices } from '../services/appServices';
import { createRequiredContext } from './createRequiredContext';

/** Available before the database opens, and on the recovery screen. */
export const [AdaptersContext, useAdapters] =
  createRequiredContext<Adapters>('AdaptersContext');

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
