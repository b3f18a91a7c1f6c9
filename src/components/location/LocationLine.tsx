import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeLocationSource } from '../../domain/location/describeLocation';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import {
  isUnreliableLocation,
  type Location,
} from '../../domain/location/location';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chevron, Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

interface LocationLineProps {
  name: string;
  label: string;
  location: Location | null;
  isWaitingForFix: boolean;
  /** Replaces the text that stands for a missing location. */
  placeholder?: string;
  isExpanded: boolean;
  onPress(): void;
}

/** The location that a form will save, in one line. children is a caption below the coordinates. */
export function LocationLine({
  name,
  label,
  location,
  isWaitingForFix,
  placeholder,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<LocationLineProps>) {
  const { t, coordinateFormat } = useFormatContext();
  const isWarning = location ? isUnreliableLocation(location) : isWaitingForFix;
  const detailColor = isWarning ? 'warning' : 'mutedText';
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={label}
      onPress={onPress}
      style={styles.line}
      testID={`${name}-line`}
    >
      <Icon name="location-outline" color={isWarning ? 'warning' : 'accent'} />
      <Row style={styles.texts}>
        {location ? (
          <>
            <AppText
              variant="smallStrong"
              style={styles.text}
              testID={`${name}-value`}
            >
              {formatCoordinates(location, coordinateFormat)}
            </AppText>
            <AppText
              variant="caption"
              color={detailColor}
              style={styles.text}
              testID={`${name}-accuracy`}
            >
              {describeLocationSource(location, t)}
            </AppText>
            {children}
          </>
        ) : (
          <AppText variant="small" color={detailColor} style={styles.text}>
            {placeholder ??
              t(isWaitingForFix ? 'location.locating' : 'location.unset')}
          </AppText>
        )}
      </Row>
      <Chevron direction={isExpanded ? 'up' : 'down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { maxWidth: '100%' },
});
