import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FieldError,
  useInputBoxStyle,
} from '../../components/forms/FieldFrame';
import { AppText, MutedText } from '../../components/ui/AppText';
import {
  AppTextInput,
  type AppTextInputProps,
} from '../../components/ui/AppTextInput';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  createNextClassInput,
  type ClassInput,
} from '../../domain/trees/girthClasses';
import type { VolumeTableErrors } from '../../domain/trees/volumeTableForm';
import type { FieldNavigation } from '../../hooks/forms/useFieldNavigation';
import { sizes, spacing, typography } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const COLUMN_NAMES = ['minGirthCm', 'maxGirthCm', 'volumeM3'] as const;

interface GirthClassRowsProps {
  classes: ClassInput[];
  errors: VolumeTableErrors;
  fieldNavigation: FieldNavigation;
  onChange(classes: ClassInput[]): void;
}

/** A number input whose label is the heading of its column. */
function Cell({
  error,
  ...inputProps
}: AppTextInputProps & { error?: string }) {
  const { text: color } = usePalette();
  return (
    <AppTextInput
      {...inputProps}
      inputMode="decimal"
      style={[useInputBoxStyle(error), styles.column, styles.input, { color }]}
    />
  );
}

/** The rows of a volume table. The return key moves down the volumes, and adds the next class at the end. */
export function GirthClassRows({
  classes,
  errors,
  fieldNavigation,
  onChange,
}: GirthClassRowsProps) {
  const context = useFormatContext();
  const { t, girthUnit } = context;
  const unit = t(`units.${girthUnit}`);
  const [autoFocusKey, setAutoFocusKey] = useState('');

  function addClass() {
    const nextClass = createNextClassInput(classes, context);
    setAutoFocusKey(
      `${nextClass.minGirthCm ? 'volumeM3' : 'minGirthCm'}-${classes.length}`,
    );
    onChange([...classes, nextClass]);
  }

  function renderRow(input: ClassInput, index: number) {
    const keys = COLUMN_NAMES.map(name => `${name}-${index}`);
    const isLastRow = index === classes.length - 1;
    const rowNumber = index + 1;
    const nextVolumeKey = `volumeM3-${index + 1}`;
    return (
      <View
        key={index}
        ref={fieldNavigation.registerField(...keys)}
        collapsable={false}
      >
        <View style={styles.row}>
          {COLUMN_NAMES.map((name, columnIndex) => {
            const key = `${name}-${index}`;
            const nextKey = keys[columnIndex + 1] ?? nextVolumeKey;
            return (
              <Cell
                key={name}
                {...fieldNavigation.getInputProps(key, nextKey)}
                {...(isLastRow &&
                  name === 'volumeM3' &&
                  input.volumeM3 && { onSubmitEditing: addClass })}
                aria-label={[rowNumber, t(`volume.${name}`, { unit })].join(
                  '. ',
                )}
                {...(key === autoFocusKey &&
                  fieldNavigation.getAutoFocusProps(key))}
                error={errors[key]}
                value={input[name]}
                onChangeText={text =>
                  onChange(
                    classes.map(row =>
                      row === input ? { ...row, [name]: text } : row,
                    ),
                  )
                }
                testID={`field-${key}`}
              />
            );
          })}
          <IconButton
            icon="close"
            color="mutedText"
            accessibilityLabel={t('volume.removeClass', { rowNumber })}
            disabled={classes.length === 1}
            onPress={() => onChange(classes.filter(row => row !== input))}
            testID={`class-remove-${index}`}
          />
        </View>
        <FieldError
          name={`class-${index}`}
          error={keys.map(key => errors[key]).find(Boolean)}
        />
      </View>
    );
  }

  return (
    <Column gap="sm">
      <View style={[styles.row, styles.headings]}>
        {COLUMN_NAMES.map(name => (
          <AppText
            key={name}
            variant="label"
            color="secondaryText"
            style={styles.column}
          >
            {t(`volume.${name}`, { unit })}
          </AppText>
        ))}
      </View>
      {classes.map(renderRow)}
      <Button
        variant="secondary"
        icon="add"
        label={t('volume.addClass')}
        onPress={addClass}
        testID="class-add"
      />
      <MutedText variant="caption">{t('volume.classHint')}</MutedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headings: {
    alignItems: 'flex-end',
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  column: { flex: 1, minWidth: 0 },
  // Not centred: on Android, a drag that starts on a centred input does not scroll the page.
  input: {
    fontSize: typography.body.fontSize,
    paddingLeft: spacing.sm,
    paddingRight: 0,
  },
});
