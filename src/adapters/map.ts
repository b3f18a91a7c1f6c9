import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../domain/location/location';
import type { TileLayer } from '../domain/map/mapLayer';
import type { MapGeometry } from '../domain/map/overlayGeometry';
import type { MapCamera, Viewport } from '../domain/map/viewport';
import type { Size } from '../domain/pixels';
import type { Unsubscribe } from './platform';
import type { SqlConnection } from './sql';

export interface MapMarker {
  /** Changes whenever view looks different: a native marker draws its view only once. */
  key: string;
  coordinates: Coordinates;
  view: ReactElement;
  size: Size;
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
  /** A single tap. A renderer may also report a tap that a marker's button takes. */
  onPress(coordinates: Coordinates): void;
  onLongPress(coordinates: Coordinates): void;
}

export interface TileMapProps extends MapRendererProps {
  layer: TileLayer;
  colorScheme: 'light' | 'dark';
  /** Called when the SDK has started, and never on a phone that lacks it. */
  onReady(): void;
  /** Called once the first view has all its tiles, and never when they are unavailable. */
  onTilesLoaded(): void;
}

export interface MapAdapters {
  /** Returns null when the build has no maps API key. */
  getTileMap(): ComponentType<TileMapProps> | null;
  /**
   * Opens the SQLite file at path, which is below the data directory and has a unique name.
   * A BLOB arrives as an ArrayBuffer or a Uint8Array.
   */
  openTileDatabase(path: string): Promise<SqlConnection>;
  /**
   * Reports where the top of the phone points, clockwise from magnetic north. A phone without a
   * compass reports nothing. At most one watch may run at a time.
   */
  watchCompass(onHeading: (headingDeg: number) => void): Unsubscribe;
}
