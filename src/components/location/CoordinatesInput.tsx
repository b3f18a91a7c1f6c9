import { useState } from 'react';
import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import {
  isInGujarat,
  swapIntoGujarat,
  type Coordinates,
} from '../../domain/location/location';
import type { ParseResult } from '../../domain/parsing/parseResult';
import type { FieldProps } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';
import { AppText, MutedText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface CoordinatesInputProps extends FieldProps<string> {
  /** The result of parsing value; null while value is blank. */
  result: ParseResult<Coordinates | undefined> | null;
}

/** The box for typed or pasted coordinates, with the point that was read or the cause of refusal. */
export function CoordinatesInput({
  name,
  label,
  error,
  value,
  onChange,
  result,
}: CoordinatesInputProps) {
  const { t, coordinateFormat } = useFormatContext();
  const [isFocused, setIsFocused] = useState(false);
  const point = result?.ok ? result.value : null;
  const swappedPoint = point && swapIntoGujarat(point);
  const refusal =
    result?.ok === false ? t(`errors.${result.errorCode}`) : undefined;
  // Text is incomplete while it is being typed, so until then its refusal is only a hint.
  const shownError = error ?? (isFocused ? undefined : refusal);
  return (
    <TextField
      name={name}
      label={t('location.typedLabel')}
      aria-label={`${label}: ${t('location.typedLabel')}`}
      placeholder={t('location.typedPlaceholder')}
      error={shownError}
      hint={shownError ? undefined : refusal}
      value={value}
      onChange={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      autoCapitalize="none"
      autoComplete="off"
      testID={
        name === 'location' ? 'field-coordinates' : 'field-releaseCoordinates'
      }
    >
      {point && (
        <View aria-live="polite" collapsable={false}>
          <MutedText>{t('location.understood')}</MutedText>
          <AppText
            selectable
            variant="bodyStrong"
            testID={`${name}-understood`}
          >
            {formatCoordinates(point, coordinateFormat)}
          </AppText>
        </View>
      )}
      {point && !isInGujarat(point) && (
        <Banner tone="warning" message={t('location.outsideGujarat')}>
          {swappedPoint && (
            <Button
              variant="secondary"
              label={t('location.swap')}
              onPress={() =>
                onChange(formatCoordinates(swappedPoint, coordinateFormat))
              }
              testID={`${name}-swap`}
            />
          )}
        </Banner>
      )}
    </TextField>
  );
}
