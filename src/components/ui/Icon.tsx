import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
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
export const Icon = memo(function IconContent({
  name,
  color = 'text',
  size = sizes.icon,
}: IconProps) {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
});

/** Marks a row that opens a screen, or one that expands and collapses. */
export function Chevron({
  direction = 'forward',
}: {
  direction?: 'forward' | 'up' | 'down';
}) {
  return (
    <Icon
      name={`chevron-${direction}`}
      color="mutedText"
      size={sizes.iconSmall}
    />
  );
}
