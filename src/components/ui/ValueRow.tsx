import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

const UNSET_MARK = '–';

interface ValueRowProps {
  label: string;
  text: string;
  testID?: string;
}

/** A label opposite its value; a long value moves below the label. */
export function ValueRow({ label, text, testID }: ValueRowProps) {
  return (
    <View style={styles.row}>
      <AppText variant="small" color="mutedText" style={styles.text}>
        {label}
      </AppText>
      <AppText
        selectable
        color={text ? 'text' : 'mutedText'}
        style={styles.text}
        testID={testID}
      >
        {text || UNSET_MARK}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
