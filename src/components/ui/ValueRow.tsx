import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText, MutedText } from './AppText';
import { Row } from './Layout';

const UNSET_MARK = '–';

interface ValueRowProps {
  label: string;
  text: string;
  testID?: string;
}

/** A label opposite its value; a long value moves below the label. */
export function ValueRow({ label, text, testID }: ValueRowProps) {
  return (
    <Row style={styles.row}>
      <MutedText style={styles.text}>{label}</MutedText>
      <AppText
        selectable
        color={text ? 'text' : 'mutedText'}
        style={styles.text}
        testID={testID}
      >
        {text || UNSET_MARK}
      </AppText>
    </Row>
  );
}

/** Each row has the test id `value-<name>`. */
export function FieldValueRows({
  fields,
}: {
  fields: readonly (ValueRowProps & { name: string })[];
}) {
  return fields.map(({ name, label, text }) => (
    <ValueRow key={name} label={label} text={text} testID={`value-${name}`} />
  ));
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
