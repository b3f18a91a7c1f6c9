import type { RouteProps } from '../../navigation/routes';

export function RestoreScreen(_props: RouteProps<'Restore'>) {
  return null;
}
