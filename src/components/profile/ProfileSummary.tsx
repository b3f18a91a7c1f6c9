import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { joinDetails } from '../../domain/collections';
import { useProfile } from '../../hooks/profile/useProfile';
import { Heading, MutedText } from '../ui/AppText';

/** The user's name over their designation and smallest unit of posting. */
export function ProfileSummary() {
  const { t } = useFormatContext();
  const { data: profile } = useProfile();
  return profile ? (
    <View testID="profile-summary">
      <Heading variant="title" numberOfLines={2}>
        {profile.name}
      </Heading>
      <MutedText numberOfLines={2}>
        {joinDetails([
          t(`designations.${profile.designation}`),
          profile.beat || profile.range,
          profile.division,
        ])}
      </MutedText>
    </View>
  ) : null;
}
