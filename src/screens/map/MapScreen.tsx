import type { RouteProps } from '../../navigation/routes';

export function MapScreen(_props: RouteProps<'Map'>) {
  return null;
}
