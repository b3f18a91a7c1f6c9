import type { Language } from '../../i18n/messages';
import { toComparisonKey } from '../parsing/normalizeText';
import circles from './circles.json';
import type { Suggestion } from './suggestion';

/** A circle or a division. The list is unofficial and incomplete, so it never restricts input. */
interface Office {
  englishName: string;
  gujaratiName: string;
}

function getOfficeName(office: Office, language: Language): string {
  return language === 'gu' ? office.gujaratiName : office.englishName;
}

function listAliasKeys({ englishName, gujaratiName }: Office): string[] {
  return [englishName, gujaratiName].map(toComparisonKey);
}

function createSuggestion(office: Office, language: Language): Suggestion {
  return {
    key: office.englishName,
    value: getOfficeName(office, language),
    aliasKeys: listAliasKeys(office),
  };
}

export function listCircleSuggestions(language: Language): Suggestion[] {
  return circles.map(circle => createSuggestion(circle, language));
}

/** Returns the divisions of circleName, or of all circles. Each one's detail is its circle. */
export function listDivisionSuggestions(
  language: Language,
  circleName?: string,
): Suggestion[] {
  return circles
    .filter(
      circle =>
        circleName === undefined ||
        listAliasKeys(circle).includes(toComparisonKey(circleName)),
    )
    .flatMap(circle =>
      circle.divisions.map(division => ({
        ...createSuggestion(division, language),
        detail: getOfficeName(circle, language),
      })),
    );
}

/**
 * Returns the circle to show once division is chosen. circleName stays when it is that circle in
 * either language, or a name that the list lacks.
 */
export function resolveCircleName(
  circleName: string,
  { detail: divisionCircleName = circleName }: Suggestion,
): string {
  const findCircle = (name: string) =>
    circles.find(circle =>
      listAliasKeys(circle).includes(toComparisonKey(name)),
    );
  const currentCircle = findCircle(circleName);
  const isReplaced = currentCircle
    ? currentCircle !== findCircle(divisionCircleName)
    : circleName.trim() === '';
  return isReplaced ? divisionCircleName : circleName;
}
