import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { spacing, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  'aria-live'?: 'polite' | 'assertive';
}

export const AppText = memo(function AppTextContent({
  variant = 'body',
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      // React Native translates aria-live only on a View.
      accessibilityLiveRegion={liveRegion}
      style={[styles[variant], colorStyles[color], style]}
    />
  );
});

type SmallTextProps = Omit<AppTextProps, 'color'>;

/** Renders nothing for an empty or missing text. */
function renderOptionalText(props: SmallTextProps, color: ColorName) {
  return props.children || props.children === 0 ? (
    <AppText variant="small" color={color} {...props} />
  ) : null;
}

/** A hint or a detail. */
export function MutedText(props: SmallTextProps) {
  return renderOptionalText(props, 'mutedText');
}

/** Small text below a title. */
export function SecondaryText(props: SmallTextProps) {
  return renderOptionalText(props, 'secondaryText');
}

export function WarningText(props: SmallTextProps) {
  return renderOptionalText(props, 'warning');
}

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="bodyStrong" {...props} />;
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <Heading variant="header" style={styles.sectionHeading}>
      {title}
    </Heading>
  );
}

const styles = StyleSheet.create({
  ...typography,
  sectionHeading: { marginTop: spacing.sm },
});
const useColorStyles = createStyleHook(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
