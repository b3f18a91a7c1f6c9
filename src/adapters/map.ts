import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../domain/geo/location';
import type { TileLayer } from '../domain/map/mapLayer';
import type { MapGeometry } from '../domain/map/overlayIndex';
import type { MapCamera, MapSize, Viewport } from '../domain/map/viewport';

export interface MapMarker {
  /** Changes whenever view looks different: a native marker draws its view only once. */
  key: string;
  coordinates: Coordinates;
  view: ReactElement;
  size: MapSize;
  /** The fraction of the height at which the view's middle touches coordinates. */
  anchorY: number;
  /** Without it the marker takes no touches. */
  button?: { accessibilityLabel: string; testID: string; onPress(): void };
}

export interface MapShapes extends MapGeometry {
  strokeColor: string;
  fillColor: string;
  strokeWidth: number;
}

/** Content that changes together. shapes and markers are redrawn when their identity changes. */
export interface MapGroup {
  key: string;
  shapes?: MapShapes;
  markers: readonly MapMarker[];
}

/** The interface of both the offline map and the tile map. North is always up. */
export interface MapRendererProps {
  /** The settled view. The renderer moves there when it changes. */
  viewport: Viewport;
  /** From the bottom to the top. */
  groups: readonly MapGroup[];
  /** Called on each frame of a gesture. */
  onCameraMove(camera: MapCamera): void;
  onCameraIdle(camera: MapCamera): void;
  onLongPress(coordinates: Coordinates): void;
}

export interface TileMapProps extends MapRendererProps {
  layer: TileLayer;
  colorScheme: 'light' | 'dark';
  /** Called once the first view has all its tiles, and never when they are unavailable. */
  onTilesLoaded(): void;
}

export interface MapAdapters {
  /** Returns null when the build has no maps API key. */
  getTileMap(): ComponentType<TileMapProps> | null;
}
