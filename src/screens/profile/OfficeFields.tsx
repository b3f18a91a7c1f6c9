import { useMemo } from 'react';
import {
  SuggestionField,
  type SuggestionInputProps,
} from '../../components/forms/SuggestionField';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  listCircleSuggestions,
  listDivisionSuggestions,
} from '../../domain/suggestions/officeSuggestions';

export function CircleField(fieldProps: SuggestionInputProps) {
  const { language } = useFormatContext();
  const circles = useMemo(() => listCircleSuggestions(language), [language]);
  return (
    <SuggestionField {...fieldProps} shortcuts={circles} candidates={circles} />
  );
}

/** Offers the divisions of circleName as chips, and searches those of every circle. */
export function DivisionField({
  circleName,
  ...fieldProps
}: SuggestionInputProps & { circleName: string }) {
  const { language } = useFormatContext();
  const allDivisions = useMemo(
    () => listDivisionSuggestions(language),
    [language],
  );
  const circleDivisions = useMemo(
    () => listDivisionSuggestions(language, circleName),
    [language, circleName],
  );
  return (
    <SuggestionField
      {...fieldProps}
      shortcuts={circleDivisions}
      candidates={[...circleDivisions, ...allDivisions]}
    />
  );
}
