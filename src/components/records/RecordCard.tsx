import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  formatRecordTime,
  summarizeRecord,
} from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { radius, sizes } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { StatusBadge } from './StatusBadge';

interface RecordCardProps {
  record: FieldRecord;
  firstPhotoId: string | null;
  onPress(record: FieldRecord): void;
  testID?: string;
}

export const RecordCard = memo(function RecordCardContent({
  record,
  firstPhotoId,
  onPress,
  testID = 'record-row',
}: RecordCardProps) {
  const styles = useStyles();
  const colors = usePalette();
  const formatContext = useFormatContext();
  const { title, subtitle } = summarizeRecord(record, formatContext);
  return (
    <TouchableCard
      onPress={() => onPress(record)}
      style={[styles.card, { borderLeftColor: colors[record.type] }]}
      testID={testID}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        <AppText variant="small" color="mutedText">
          {formatRecordTime(record, formatContext)}
        </AppText>
        <StatusBadge record={record} />
      </View>
      {firstPhotoId ? (
        <PhotoThumbnail photoId={firstPhotoId} size={sizes.thumbnail} />
      ) : (
        <View style={styles.iconTile}>
          <Icon name={RECORD_ICONS[record.type]} color={record.type} />
        </View>
      )}
    </TouchableCard>
  );
});

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderLeftWidth: sizes.accentEdge,
    },
    texts: { flex: 1 },
    iconTile: {
      width: sizes.thumbnail,
      height: sizes.thumbnail,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      backgroundColor: colors.secondSurface,
    },
  }),
);
