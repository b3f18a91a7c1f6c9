import { StyleSheet } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { Button } from '../ui/Button';
import { Fill, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isCancelling?: boolean;
  onCancel(): void;
  cancelTestID: string;
}

/** A full-width progress bar with the task's Cancel button. */
export function TaskProgress({
  label,
  fraction,
  isCancelling,
  onCancel,
  cancelTestID,
}: TaskProgressProps) {
  const { t } = useFormatContext();
  return (
    <Row gap="gap" style={styles.row}>
      <Fill>
        <ProgressBar
          label={isCancelling ? t('common.stopping') : label}
          fraction={fraction}
        />
      </Fill>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isCancelling}
        onPress={onCancel}
        testID={cancelTestID}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
});
