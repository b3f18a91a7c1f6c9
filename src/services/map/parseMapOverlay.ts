import { toAppError, type ErrorValues } from '../../domain/errors';
import type { OverlayCollection } from '../../domain/map/mapOverlay';
import type { ParseResult } from '../../domain/parsing/parseResult';
import type { TaskControls } from '../../domain/tasks/task';
import { splitContent } from './fileContent';
import { serializeCollection } from './overlayJson';
import { assertOverlayLimit } from './overlayLimits';
import { readMapOverlay } from './readMapOverlay';

/** Returns the collection that an import of bytes would store, and how many features it leaves out. */
export async function parseMapOverlay(
  fileName: string,
  bytes: Uint8Array,
  controls: TaskControls = {},
): Promise<
  ParseResult<OverlayCollection & { hiddenCount?: number }> & {
    errorValues?: ErrorValues;
  }
> {
  try {
    assertOverlayLimit('sizeBytes', bytes.length);
    const { hiddenCount, ...overlay } = await readMapOverlay(
      fileName,
      splitContent(bytes),
      controls,
    );
    const value = JSON.parse([...serializeCollection(overlay)].join(''));
    return { ok: true, value: hiddenCount ? { ...value, hiddenCount } : value };
  } catch (error) {
    const { code, values } = toAppError(error);
    const hasValues = Object.keys(values).length > 0;
    return {
      ok: false,
      errorCode: code,
      ...(hasValues && { errorValues: values }),
    };
  }
}
