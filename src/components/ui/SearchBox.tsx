import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, sizes, spacing, typography } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  value: string;
  onChange(value: string): void;
  testID: string;
}

export function SearchBox({ value, onChange, testID }: SearchBoxProps) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color="mutedText" size={sizes.iconSmall} />
      <TextInput
        value={value}
        onChangeText={onChange}
        aria-label={t('records.search')}
        placeholder={t('records.search')}
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        testID={testID}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle-outline"
          color="mutedText"
          accessibilityLabel={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.gap,
      borderRadius: radius.tile,
      borderWidth: sizes.border,
      borderColor: colors.inputBorder,
      backgroundColor: colors.background,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  }),
);
