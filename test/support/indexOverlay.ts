import { createIndexBuilder } from '../../src/domain/map/overlayIndex';
import { parseMapOverlay } from '../../src/services/map/parseMapOverlay';
import { createStepRunner } from '../../src/services/tasks/createStepRunner';

/** Returns an indexed overlay for the text of a map file, or for an array of GeoJSON features. */
export async function indexOverlay(content, columns = undefined) {
  const text = Array.isArray(content) ? JSON.stringify(content) : content;
  const { value } = await parseMapOverlay('overlay', Buffer.from(text));
  const runSteps = createStepRunner();
  const { addFeature, index } = createIndexBuilder();
  for (const feature of value.features) {
    await runSteps(addFeature(feature));
  }
  return { columns, index };
}
