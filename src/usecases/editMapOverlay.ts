import { mapOverlaySchema, type MapOverlay } from '../domain/map/mapOverlay';
import {
  deleteMapOverlayRow,
  updateMapOverlayRow,
} from '../repositories/mapOverlayRepository';
import type { AppServices } from '../services/appServices';

export async function renameMapOverlay(
  { database }: AppServices,
  { id, name }: Pick<MapOverlay, 'id' | 'name'>,
): Promise<void> {
  await updateMapOverlayRow(database, id, {
    name: mapOverlaySchema.shape.name.parse(name.trim()),
  });
}

export function setMapOverlayVisibility(
  { database }: AppServices,
  { id, isVisible }: Pick<MapOverlay, 'id' | 'isVisible'>,
): Promise<void> {
  return updateMapOverlayRow(database, id, { isVisible });
}

export function removeMapOverlay(
  { database }: AppServices,
  overlayId: string,
): Promise<void> {
  return deleteMapOverlayRow(database, overlayId);
}
