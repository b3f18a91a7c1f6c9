import { useScreenCloser } from '../../hooks/ui/useScreenCloser';
import { ProfileModal } from './ProfileModal';

export function ProfileEditScreen() {
  const closeScreen = useScreenCloser();
  return <ProfileModal onClose={closeScreen} />;
}
