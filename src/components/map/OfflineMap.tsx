import type { MapRendererProps } from '../../adapters/map';
import { GestureMap } from './GestureMap';
import { GridLayer } from './GridLayer';

export function OfflineMap(props: MapRendererProps) {
  return (
    <GestureMap {...props} testID="map-offline">
      <GridLayer viewport={props.viewport} />
    </GestureMap>
  );
}
