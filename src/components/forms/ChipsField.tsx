import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import type { RecordType } from '../../domain/records/record';
import { RECORD_ICONS, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Chip, WrapRow } from '../ui/Chip';
import { FieldFrame, type ChoiceProps } from './FieldFrame';

/** Leaves the edge of the next chip in view on a 320 px screen. */
const MAX_CHIP_WIDTH = 232;
const SCROLL_THROTTLE_MS = 16;

type ChipProps = Parameters<typeof Chip>[0];

interface ChipGroupProps {
  label: string;
  chips: readonly (ChipProps & { key: string })[];
  /** Draws a divider while the line is scrolled, so that a cut chip does not seem to join the input. */
  isBesideInput?: boolean;
  testID?: string;
}

/** Only a chip that mounts selected is measured: a tapped one is in view, and must not move. */
function LineChip({
  onSelectionLayout,
  ...chipProps
}: ChipProps & { onSelectionLayout(event: LayoutChangeEvent): void }) {
  const { isSelected } = chipProps;
  const [isInitialSelection] = useState(isSelected);
  return (
    <Chip
      {...chipProps}
      style={styles.chip}
      onLayout={
        isInitialSelection && isSelected ? onSelectionLayout : undefined
      }
    />
  );
}

/** One scrolling line of chips. It opens with the selected chip in view. */
export function ChipLine({
  label,
  chips,
  isBesideInput,
  testID,
}: ChipGroupProps) {
  const colors = usePalette();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const mayBeHidden = layout.x + layout.width > MAX_CHIP_WIDTH + spacing.xl;
    // Its start goes to the left edge, because a line beside an input is narrow.
    if (mayBeHidden) {
      scrollRef.current?.scrollTo({
        x: layout.x - spacing.lg,
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
      style={[
        styles.line,
        isBesideInput && styles.dividedLine,
        isScrolled && { borderColor: colors.inputBorder },
      ]}
      contentContainerStyle={styles.chips}
      testID={testID}
    >
      {chips.map(({ key, ...chipProps }) => (
        <LineChip key={key} {...chipProps} onSelectionLayout={revealChip} />
      ))}
    </ScrollView>
  );
}

export function createRecordTypeOption(type: RecordType, t: TFunction) {
  const label = t(`recordTypes.${type}`);
  return { value: type, label, icon: RECORD_ICONS[type], color: type };
}

interface ChipsFieldProps<Value extends string> extends ChoiceProps<Value> {
  /** Scrolls the chips in one line; by default they wrap. */
  isSingleLine?: boolean;
}

/** A single choice in one tap. Each chip has the test id `field-<name>-<value>`. */
export function ChipsField<Value extends string>({
  value,
  onChange,
  options,
  isSingleLine,
  ...frameProps
}: ChipsFieldProps<Value>) {
  const testID = `field-${frameProps.name}`;
  const chips = options.map(option => ({
    ...option,
    key: option.value,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
    testID: `${testID}-${option.value}`,
  }));
  return (
    <FieldFrame {...frameProps}>
      {isSingleLine ? (
        <ChipLine label={frameProps.label} chips={chips} testID={testID} />
      ) : (
        <WrapRow
          role="radiogroup"
          aria-label={frameProps.label}
          testID={testID}
        >
          {chips.map(({ key, ...chipProps }) => (
            <Chip key={key} {...chipProps} />
          ))}
        </WrapRow>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0 },
  dividedLine: {
    marginLeft: spacing.xs,
    borderLeftWidth: sizes.border,
    borderColor: 'transparent',
  },
  chips: { gap: spacing.sm },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
