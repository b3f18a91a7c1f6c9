import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ColorName } from '../../theme/palettes';
import { sizes } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control that holds it carries the label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
