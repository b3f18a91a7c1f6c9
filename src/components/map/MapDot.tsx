import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

export function MapDot({
  size,
  color,
  testID,
}: {
  size: number;
  color: string;
  testID: string;
}) {
  return (
    <View
      style={[
        useStyles().dot,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: color,
        },
      ]}
      testID={testID}
    />
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    dot: { borderWidth: 2 * sizes.border, borderColor: colors.background },
  }),
);
