import { LinkRow } from '../../../components/ui/LinkRow';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import {
  MEASUREMENT_KINDS,
  type Measurement,
} from '../../../domain/map/measurement';

const TOOL_ICONS = {
  area: 'crop-outline',
  length: 'analytics-outline',
  point: 'location-outline',
} as const;

interface ToolSheetProps {
  onStart(measurement: Measurement): void;
  onClose(): void;
}

export function ToolSheet({ onStart, onClose }: ToolSheetProps) {
  const { t } = useFormatContext();
  return (
    <ScrollSheet title={t('mapTools.title')} onClose={onClose}>
      {MEASUREMENT_KINDS.map(kind => (
        <LinkRow
          key={kind}
          icon={TOOL_ICONS[kind]}
          title={t(`mapTools.${kind}Title`)}
          subtitle={t(`mapTools.${kind}Example`)}
          onPress={() => {
            onStart({ kind, name: '', points: [] });
            onClose();
          }}
          testID={`map-tool-${kind}`}
        />
      ))}
    </ScrollSheet>
  );
}
