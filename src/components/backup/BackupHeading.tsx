import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function BackupHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="header" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
