import type { RouteProps } from '../../navigation/routes';

export function CameraScreen(_props: RouteProps<'Camera'>) {
  return null;
}
