import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../ui/AppText';

/** The user's name over their designation and smallest unit of posting. */
export function ProfileSummary() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  return profile ? (
    <View testID="profile-summary">
      <AppText role="heading" variant="title" numberOfLines={2}>
        {profile.name}
      </AppText>
      <AppText variant="small" color="mutedText" numberOfLines={2}>
        {[
          t(`designations.${profile.designation}`),
          profile.beat || profile.range,
          profile.division,
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  ) : null;
}
