import type { IncomingItem } from '../adapters/platform';
import { createRequiredContext } from './createRequiredContext';

/** Its function keeps an item, and opens it again once a profile exists. */
export const [IncomingFileContext, useItemDeferral] = createRequiredContext<
  (item: IncomingItem) => void
>('IncomingFileContext');
