import { Fragment } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/forms/FormSection';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import type { FieldName } from '../../../domain/records/definition';
import { sizes, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';
import {
  listRowFields,
  renderField,
  RowErrors,
  type FieldScope,
} from './FieldRows';
import { PhotoOfferRow } from './PhotoOfferRow';
import { PlaceRow } from './PlaceRow';

const RANGE_MARK = '–';

export interface TimeAndLocationLayout {
  /** The date and time fields of the time line. */
  timeNames: readonly FieldName[];
  /** The field of the location line, which a new form fills from GPS. */
  locationName: FieldName;
}

/** What Save will store about time and location, in one line each. */
export function TimeAndLocationCard({
  timeNames,
  locationName,
  scope,
}: TimeAndLocationLayout & { scope: FieldScope }) {
  const styles = useStyles();
  const { registerField } = scope.fieldNavigation;
  const timeFields = listRowFields([timeNames], scope);
  const [locationField] = listRowFields([[locationName]], scope);
  return (
    <SectionCard>
      <View ref={registerField(...timeNames)} collapsable={false}>
        <View style={styles.timeLine}>
          <Icon name="time-outline" color="accent" />
          <View style={[styles.timeLine, styles.pickers]}>
            {timeFields.map((field, index) => (
              <Fragment key={field.name}>
                {field.codec === timeFields[index - 1]?.codec && (
                  <AppText color="mutedText">{RANGE_MARK}</AppText>
                )}
                {renderField(scope, { field, placement: 'line' })}
              </Fragment>
            ))}
          </View>
        </View>
        <RowErrors form={scope.form} fields={timeFields} />
      </View>
      {locationField && (
        <View
          ref={registerField(locationName)}
          collapsable={false}
          style={styles.locationLine}
        >
          {renderField(scope, { field: locationField, placement: 'line' })}
          {scope.form.photos.length > 0 && (
            <PhotoOfferRow
              form={scope.form}
              timeFields={timeFields}
              locationName={locationName}
            />
          )}
          <PlaceRow locationName={locationName} scope={scope} />
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createStyleHook(colors => ({
  timeLine: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  pickers: { flex: 1, flexWrap: 'wrap' },
  locationLine: {
    borderTopWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
}));
