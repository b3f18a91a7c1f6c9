import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { Timeline, type TimelineStep } from '../../components/records/Timeline';
import { Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useFormatContext } from '../../context/PreferencesContext';
import { locationCodec } from '../../domain/fields/locationCodec';
import { formatRecordTime } from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { formatEventTime } from '../../domain/rescues/eventsCodec';
import {
  listRescueHistory,
  type HistoryEntry,
} from '../../domain/rescues/rescueHistory';
import { useRecordUpdater } from '../../hooks/records/useRecordUpdater';
import { RescueEventSheet } from './RescueEventSheet';

const EVENT_STYLES = {
  shifted: { status: 'in_care', icon: 'medkit-outline' },
  released: { status: 'released', icon: 'paw-outline' },
  died: { status: 'died' },
  closed: { status: 'closed' },
  reopened: { status: 'open', icon: 'refresh-outline' },
} as const;

/** The dated events of a rescue. A tap on one corrects it. */
export function RescueHistory({ rescue }: { rescue: FieldRecord<'rescue'> }) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const { saveFields } = useRecordUpdater(rescue);
  const [editedEntry, setEditedEntry] = useState<HistoryEntry | null>(null);
  const history = listRescueHistory(rescue);
  // An Undo can change the events while the sheet is open, and Save would then overwrite another.
  if (editedEntry && !history.some(entry => isEqual(entry, editedEntry))) {
    setEditedEntry(null);
  }
  const firstStep: TimelineStep = {
    status: 'open',
    icon: 'flag-outline',
    title: t('rescueEvents.rescued'),
    timeText: formatRecordTime(rescue, context),
    onPress: () =>
      navigation.navigate('RecordForm', {
        recordType: 'rescue',
        recordId: rescue.id,
      }),
    testID: 'step-rescued',
  };
  const eventSteps = history.map((entry): TimelineStep => {
    const { kind, careCentre, location } = entry.event;
    return {
      ...EVENT_STYLES[kind],
      title: t(`rescueEvents.${kind}`),
      timeText: formatEventTime(entry.event, context),
      description: location
        ? locationCodec.formatValue(location, context)
        : careCentre,
      onPress: () => setEditedEntry(entry),
      testID: `step-${kind}`,
    };
  });
  return (
    <Card>
      <Heading variant="header">{t('fields.events')}</Heading>
      <Timeline steps={[firstStep, ...eventSteps]} />
      {editedEntry && (
        <RescueEventSheet
          rescue={rescue}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
          onSave={(events, onSaved) => {
            setEditedEntry(null);
            saveFields({ events }, { onSaved });
          }}
        />
      )}
    </Card>
  );
}
