import { View } from 'react-native';
import type { OptionValue } from '../../domain/records/definition';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText, MutedText, SecondaryText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { getStatusTone } from './StatusBadge';

const DISC_SIZE = 40;

export interface TimelineStep {
  /** Gives the colour, and the icon unless one is set. */
  status: OptionValue;
  icon?: IconName;
  title: string;
  timeText: string;
  description?: string | null;
  /** Opens the correction of the step. */
  onPress(): void;
  testID: string;
}

function TimelineRow({
  step,
  isLast,
}: {
  step: TimelineStep;
  isLast: boolean;
}) {
  const styles = useStyles();
  const colors = usePalette();
  const [color, surface, statusIcon] = getStatusTone(step.status);
  const discColors = {
    borderColor: colors[color],
    backgroundColor: colors[surface],
  };
  return (
    <Touchable
      onPress={() => step.onPress()}
      style={styles.row}
      testID={step.testID}
    >
      <View style={styles.rail}>
        <View style={[styles.disc, discColors]}>
          <Icon name={step.icon ?? statusIcon} color={color} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <Row style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            {step.title}
          </AppText>
          <Row gap="xs" style={styles.badge}>
            <SecondaryText variant="caption" style={styles.title}>
              {step.timeText}
            </SecondaryText>
            <Icon name="create-outline" color="accent" size={sizes.iconSmall} />
          </Row>
        </Row>
        <MutedText>{step.description}</MutedText>
      </View>
    </Touchable>
  );
}

/** Dated steps on a vertical line, oldest first. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View testID="timeline">
      {steps.map((step, index) => (
        <TimelineRow
          key={index}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.gap },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2 * sizes.border,
  },
  line: {
    flex: 1,
    width: 2 * sizes.border,
    backgroundColor: colors.cardBorder,
  },
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
  spacedContent: { paddingBottom: spacing.lg },
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.secondSurface,
  },
}));
