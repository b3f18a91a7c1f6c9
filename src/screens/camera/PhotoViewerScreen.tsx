import type { RouteProps } from '../../navigation/routes';

export function PhotoViewerScreen(_props: RouteProps<'PhotoViewer'>) {
  return null;
}
