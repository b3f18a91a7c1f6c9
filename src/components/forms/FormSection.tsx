import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, Heading } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chevron } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function SectionCard({ children }: PropsWithChildren) {
  return <Card style={useStyles().card}>{children}</Card>;
}

interface SectionTitleProps {
  sectionNumber?: number;
  title: string;
}

function SectionTitle({ sectionNumber, title }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <>
      {sectionNumber !== undefined && (
        <View style={styles.disc}>
          <AppText variant="label" color="onAccent">
            {sectionNumber}
          </AppText>
        </View>
      )}
      <Heading style={styles.title}>{title}</Heading>
    </>
  );
}

export function FormSection({
  children,
  ...titleProps
}: PropsWithChildren<SectionTitleProps>) {
  const styles = useStyles();
  return (
    <SectionCard>
      <View style={[styles.header, styles.staticHeader]}>
        <SectionTitle {...titleProps} />
      </View>
      <View style={styles.body}>{children}</View>
    </SectionCard>
  );
}

interface MoreDetailsProps extends Partial<SectionTitleProps> {
  /** Opens the section, which then stays open until a tap. */
  isForcedOpen: boolean;
  /** How many of its fields hold a value. */
  filledCount?: number;
  onToggle?(): void;
}

/** Optional fields, collapsed until a tap. */
export function MoreDetailsSection({
  sectionNumber,
  title,
  isForcedOpen,
  filledCount = 0,
  onToggle,
  children,
}: PropsWithChildren<MoreDetailsProps>) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isForcedOpen && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <SectionCard>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => {
          setIsExpanded(!isExpanded);
          onToggle?.();
        }}
        style={styles.header}
        testID="more-details"
      >
        <SectionTitle
          sectionNumber={sectionNumber}
          title={title ?? t('form.more')}
        />
        {filledCount > 0 && (
          <AppText variant="smallStrong" color="accent">
            {t('form.filledCount', { filledCount })}
          </AppText>
        )}
        {!isForcedOpen && <Chevron direction={isExpanded ? 'up' : 'down'} />}
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </SectionCard>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: 0,
    paddingHorizontal: spacing.gap,
    paddingVertical: 0,
    borderRadius: radius.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  staticHeader: { paddingVertical: spacing.sm },
  body: { gap: spacing.sm, paddingBottom: spacing.gap },
  disc: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.icon,
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
}));
