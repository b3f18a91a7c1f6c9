import type { RouteProps } from '../../navigation/routes';
import { ProfileModal } from './ProfileModal';

export function ProfilePopup({ navigation }: RouteProps<'Profile'>) {
  return <ProfileModal onClose={navigation.goBack} />;
}
