import type { RouteProps } from '../../navigation/routes';

export function ReportsScreen(_props: RouteProps<'Reports'>) {
  return null;
}
