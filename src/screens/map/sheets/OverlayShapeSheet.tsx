import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { FooterButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip, WrapRow } from '../../../components/ui/Chip';
import { QueryState } from '../../../components/ui/QueryState';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useFormatContext } from '../../../context/PreferencesContext';
import { formatDistance } from '../../../domain/location/describeLocation';
import { formatCoordinates } from '../../../domain/location/formatCoordinates';
import {
  getShapeCenter,
  getShapeLabel,
} from '../../../domain/map/overlayIndex';
import type { ShapeMatch } from '../../../domain/map/overlayPlaces';
import {
  formatArea,
  measureShape,
  type ShapeSize,
} from '../../../domain/map/shapeSize';
import { useGuidance } from '../../../hooks/map/useGuidance';
import { createStepRunner } from '../../../services/tasks/createStepRunner';

/** A longer name goes into the scrolling body, so the header leaves room for it. */
const MAX_TITLE_LENGTH = 60;
const MAX_MATCH_COUNT = 8;

function SizeRows({ overlay, shape }: ShapeMatch) {
  const { t } = useFormatContext();
  const sizeQuery = useQuery({
    queryKey: ['overlayShapeSize', useId()],
    queryFn: ({ signal }) =>
      createStepRunner({ signal })(measureShape(overlay.index, shape)),
  });
  const isPolygon = shape.type === 'Polygon';
  const formatSize = ({ areaM2, lengthM }: ShapeSize) =>
    isPolygon ? formatArea(areaM2, t) : formatDistance(lengthM, t);
  return (
    <QueryState query={sizeQuery}>
      {({ part, total, partCount }) => (
        <>
          <ValueRow
            label={t(isPolygon ? 'overlays.area' : 'overlays.length')}
            text={formatSize(part)}
            testID="shape-size"
          />
          {partCount > 1 && (
            <ValueRow
              label={t('overlays.allParts', { partCount })}
              text={formatSize(total)}
            />
          )}
          {isPolygon && (
            <ValueRow
              label={t('overlays.perimeter')}
              text={formatDistance(part.lengthM, t)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

interface OverlayShapeSheetProps {
  /** The shapes under the tap. The first is shown, and the others are offered. */
  matches: readonly ShapeMatch[];
  onClose(): void;
}

export function OverlayShapeSheet({
  matches,
  onClose,
}: OverlayShapeSheetProps) {
  const { t, coordinateFormat } = useFormatContext();
  const { startGuidance } = useGuidance();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const match = matches[selectedIndex];
  if (!match) {
    return null;
  }
  const { overlay, shape } = match;
  const { name, attributes = {} } = shape.properties;
  const label = getShapeLabel(overlay, shape);
  const title =
    label && label.length <= MAX_TITLE_LENGTH
      ? label
      : t(`overlays.unnamed${shape.type}`);
  const isNameShown =
    name === title || Object.values(attributes).includes(name ?? '');
  const otherMatches = matches
    .slice(0, MAX_MATCH_COUNT)
    .filter(other => other !== match);
  const point = shape.type === 'Point' && getShapeCenter(shape);
  const footer = point && (
    <FooterButton
      label={t('map.goToThisPoint')}
      icon="navigate-outline"
      onPress={() => {
        onClose();
        startGuidance(point);
      }}
      testID="shape-go-to"
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <ScrollBody key={selectedIndex}>
        <Card testID="shape-summary">
          {name && !isNameShown ? (
            <ValueRow label={t('overlays.overlayName')} text={name} />
          ) : null}
          {point ? (
            <ValueRow
              label={t('fields.location')}
              text={formatCoordinates(point, coordinateFormat)}
            />
          ) : (
            <SizeRows {...match} />
          )}
          <ValueRow label={t('overlays.source')} text={overlay.name} />
        </Card>
        {shape.properties.attributes && (
          <Card testID="shape-attributes">
            {Object.entries(attributes).map(([key, text]) => (
              <ValueRow key={key} label={key} text={text} />
            ))}
          </Card>
        )}
        {otherMatches.length > 0 && (
          <>
            <AppText variant="smallStrong">{t('overlays.alsoHere')}</AppText>
            <WrapRow>
              {otherMatches.map((other, index) => (
                <Chip
                  key={index}
                  label={
                    getShapeLabel(other.overlay, other.shape) ||
                    other.overlay.name
                  }
                  onPress={() => setSelectedIndex(matches.indexOf(other))}
                  testID="shape-other"
                />
              ))}
            </WrapRow>
          </>
        )}
      </ScrollBody>
    </Sheet>
  );
}
