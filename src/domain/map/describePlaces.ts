import type { TFunction } from 'i18next';
import { getColumnValue } from './overlayColumns';
import { getShapeLabel } from './overlayIndex';
import type { PlaceFieldName, ShapeMatch } from './overlayPlaces';

const MAX_NAME_COUNT = 4;

function getPlaceValue({ overlay, shape }: ShapeMatch, field: PlaceFieldName) {
  const key = overlay.columns?.[field];
  return typeof key === 'string' ? getColumnValue(shape.properties, key) : '';
}

/** Returns the values for a form's field, only from columns that the user assigned to it. */
export function listPlaceValues(
  places: readonly ShapeMatch[],
  field: PlaceFieldName,
): string[] {
  const values = new Set(places.map(place => getPlaceValue(place, field)));
  return [...values].filter(Boolean).slice(0, MAX_NAME_COUNT);
}

/** Names the places that certainly contain the location, and those whose edge is too near to tell. */
function listPlaceNames(places: readonly ShapeMatch[], t: TFunction) {
  const seenNames = new Set(['']);
  const listNames = (isNear: boolean) =>
    places
      .filter(place => place.isNear === isNear)
      .map(place => {
        const { overlay, shape } = place;
        const value = getPlaceValue(place, 'compartment');
        return { overlay, value, name: value || getShapeLabel(overlay, shape) };
      })
      .filter(({ name }) => !seenNames.has(name) && seenNames.add(name))
      .slice(0, MAX_NAME_COUNT)
      // Both sides of an edge share one word: "Compartment 41 / 42".
      .map(({ overlay, value, name }, index, all) =>
        /^\d/.test(value) && all[index - 1]?.overlay !== overlay
          ? t('overlays.compartment', { value })
          : name,
      );
  return { insideNames: listNames(false), edgeNames: listNames(true) };
}

/** Returns "You are in …" or "This spot is in …", or null when none of places has a name. */
export function describePlaces(
  places: readonly ShapeMatch[],
  subject: 'user' | 'spot',
  t: TFunction,
): string | null {
  const { insideNames, edgeNames } = listPlaceNames(places, t);
  const insideText = insideNames.join(', ');
  if (edgeNames.length > 0) {
    return (
      t(`overlays.${subject}NearEdge`, { places: edgeNames.join(' / ') }) +
      (insideText && ` (${insideText})`)
    );
  }
  return insideText
    ? t(`overlays.${subject}Inside`, { places: insideText })
    : null;
}
