import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { FormatContext } from '../../domain/formatContext';
import {
  formatRecordTime,
  summarizeRecord,
} from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import {
  formatDamagedRecordTime,
  isDamaged,
  type DamagedRecord,
} from '../../domain/storage/storedRecord';
import { RECORD_ICONS, radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { PhotoThumbnail } from '../photos/PhotoImage';
import { AppText, MutedText, SecondaryText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Fill } from '../ui/Layout';
import { StatusBadge } from './StatusBadge';

interface RecordCardProps {
  record: FieldRecord | DamagedRecord;
  firstPhotoId: string | null;
  onPress(recordId: string): void;
  onLongPress?(recordId: string): void;
  /** Undefined outside a selection. */
  isSelected?: boolean;
  testID?: string;
  /** Further lines below the status. */
  children?: ReactNode;
}

function describeRecord(
  record: FieldRecord | DamagedRecord,
  context: FormatContext,
) {
  return isDamaged(record)
    ? {
        title: context.t('damage.title'),
        subtitle: context.t(`recordNames.${record.type}`),
        time: formatDamagedRecordTime(record, context),
      }
    : {
        ...summarizeRecord(record, context),
        time: formatRecordTime(record, context),
      };
}

export const RecordCard = memo(function RecordCardContent({
  record,
  firstPhotoId,
  onPress,
  onLongPress,
  isSelected,
  testID = 'record-row',
  children,
}: RecordCardProps) {
  const styles = useStyles();
  const colors = usePalette();
  const formatContext = useFormatContext();
  const { title, subtitle, time } = describeRecord(record, formatContext);
  const hasDamage = isDamaged(record);
  const color = hasDamage ? 'warning' : record.type;
  return (
    <TouchableCard
      onPress={() => onPress(record.id)}
      onLongPress={onLongPress && (() => onLongPress(record.id))}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        { borderLeftColor: colors[color] },
      ]}
      testID={testID}
    >
      <Fill>
        <AppText
          variant="bodyStrong"
          color={hasDamage ? 'warning' : 'text'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <SecondaryText numberOfLines={3}>{subtitle}</SecondaryText>
        <MutedText>{time}</MutedText>
        {!hasDamage && <StatusBadge record={record} />}
        {children}
      </Fill>
      {firstPhotoId ? (
        <PhotoThumbnail photoId={firstPhotoId} size={sizes.thumbnail} />
      ) : (
        <View style={styles.iconTile}>
          <Icon
            name={hasDamage ? 'warning-outline' : RECORD_ICONS[record.type]}
            color={color}
          />
        </View>
      )}
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && (
            <Icon name="checkmark" color="onAccent" size={sizes.iconSmall} />
          )}
        </View>
      )}
    </TouchableCard>
  );
});

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: sizes.accentEdge,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  // Outside the flow, so that no row changes its height when a selection starts.
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  iconTile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.secondSurface,
  },
}));
