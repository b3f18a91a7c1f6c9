import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface FormSectionProps {
  sectionNumber: number;
  title: string;
}

export function FormSection({
  sectionNumber,
  title,
  children,
}: PropsWithChildren<FormSectionProps>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.disc}>
          <AppText variant="smallStrong" color="onAccent">
            {sectionNumber}
          </AppText>
        </View>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

/** Optional fields, collapsed until a tap, or until hasContent says that one is filled or invalid. */
export function MoreDetailsSection({
  hasContent,
  children,
}: PropsWithChildren<{ hasContent: boolean }>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasContent && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <Card style={[styles.card, !isExpanded && styles.collapsedCard]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
        testID="more-details"
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {t('form.more')}
        </AppText>
        {!hasContent && (
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="mutedText"
          />
        )}
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: { padding: spacing.gap, borderRadius: radius.lg },
    collapsedCard: { paddingVertical: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    disc: {
      minWidth: spacing.xl,
      minHeight: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing.xl,
      backgroundColor: colors.accent,
    },
    title: { flex: 1 },
  }),
);
