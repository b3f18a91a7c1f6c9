import type { ComponentProps } from 'react';
import { AppText } from '../ui/AppText';

/** Text drawn on the map. It keeps its size, because marker and grid spacing are fixed in pixels. */
export function MapText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}
