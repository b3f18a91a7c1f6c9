import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { AppText, MutedText, WarningText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Fill, Row } from '../ui/Layout';

interface ReportStatusProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail?: string;
  fileName?: string;
  warning?: string;
  testID: string;
}

/** A full-width line above the footer's buttons. */
export function ReportStatus({
  icon,
  color,
  title,
  detail,
  fileName,
  warning,
  testID,
}: ReportStatusProps) {
  return (
    // A phone flattens a view that has only aria-live, which drops the live region.
    <Row gap="sm" style={styles.row} aria-live="polite" collapsable={false}>
      <Icon name={icon} color={color} />
      <Fill>
        <AppText variant="smallStrong" testID={testID}>
          {title}
        </AppText>
        <MutedText variant="caption" testID="report-contents">
          {detail}
        </MutedText>
        <MutedText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </MutedText>
        <WarningText variant="caption" testID="report-warning">
          {warning}
        </WarningText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
});
