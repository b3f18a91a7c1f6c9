import type { MapAdapters } from '../../../src/adapters/map';
import {
  getSimulation,
  subscribeToSimulation,
} from '../../controls/simulation';
import type { BrowserSqlDriver } from '../sql/createBrowserSqlDriver';
import { BrowserTileMap } from './BrowserTileMap';

export async function createBrowserMapAdapters(
  sql: BrowserSqlDriver,
): Promise<MapAdapters> {
  return {
    getTileMap: () =>
      getSimulation().tileMode === 'noKey' ? null : BrowserTileMap,
    openTileDatabase: path => sql.openFileCopy(path),
    watchCompass(onHeading) {
      function reportHeading() {
        const { hasCompass, compassHeadingDeg } = getSimulation();
        if (hasCompass) {
          onHeading(compassHeadingDeg);
        }
      }
      reportHeading();
      return subscribeToSimulation(reportHeading);
    },
  };
}
