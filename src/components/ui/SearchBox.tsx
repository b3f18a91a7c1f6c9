import { useFormatContext } from '../../context/PreferencesContext';
import { radius, sizes, spacing, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchBoxProps {
  value: string;
  onChange(value: string): void;
  testID: string;
}

export function SearchBox({ value, onChange, testID }: SearchBoxProps) {
  const styles = useStyles();
  const { t } = useFormatContext();
  return (
    <Row style={styles.box}>
      <Icon name="search-outline" color="mutedText" size={sizes.iconSmall} />
      <AppTextInput
        value={value}
        onChangeText={onChange}
        aria-label={t('records.search')}
        placeholder={t('records.search')}
        autoCapitalize="none"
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
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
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
}));
