import { memo, useEffect, useMemo, useState } from 'react';
import { Polyline } from 'react-native-maps';
import { splitIntoChunks } from '../../../domain/collections';
import type { MapShapes } from '../../map';
import { toLatLng } from './googleCamera';

/** Each line is a native view. This many are created or changed before the UI gets a turn. */
const BATCH_LINE_COUNT = 200;

interface GoogleLinesProps extends Pick<
  MapShapes,
  'lines' | 'strokeColor' | 'strokeWidth'
> {
  zIndex: number;
}

const LineBatch = memo(function LineBatchContent({
  lines,
  ...style
}: GoogleLinesProps) {
  return lines.map((line, index) => (
    <Polyline key={index} coordinates={line.map(toLatLng)} {...style} />
  ));
});

/** Draws all of lines: the first batch at once, and then one batch on each turn. */
export function GoogleLines({ lines, ...style }: GoogleLinesProps) {
  const targetBatches = useMemo(
    () => splitIntoChunks(lines, BATCH_LINE_COUNT),
    [lines],
  );
  const [laterBatches, setLaterBatches] = useState<typeof targetBatches>([]);
  useEffect(() => {
    const targets = targetBatches.slice(1);
    const staleIndex = targets.findIndex(
      (batch, index) => batch !== laterBatches[index],
    );
    if (staleIndex < 0 && laterBatches.length === targets.length) {
      return;
    }
    const nextBatches =
      staleIndex < 0
        ? laterBatches.slice(0, -1)
        : [
            ...targets.slice(0, staleIndex + 1),
            ...laterBatches.slice(staleIndex + 1),
          ];
    const timer = setTimeout(() => setLaterBatches(nextBatches), 0);
    return () => clearTimeout(timer);
  }, [targetBatches, laterBatches]);
  return [targetBatches[0] ?? [], ...laterBatches].map((batch, index) => (
    <LineBatch key={index} lines={batch} {...style} />
  ));
}
