import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen, ScrollBody } from '../../components/ui/Screen';

const TOPICS = ['purpose', 'privacy', 'googleMap', 'onlyCopy'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} testID="about">
      <ScrollBody>
        <View>
          <AppText variant="title" color="accent">
            {t('common.appName')}
          </AppText>
          <AppText variant="small" color="mutedText">
            {t('about.version', { version })}
          </AppText>
        </View>
        {TOPICS.map(topic => (
          <Card key={topic}>
            <AppText role="heading" variant="bodyStrong">
              {t(`about.${topic}Title`)}
            </AppText>
            <AppText color="secondaryText">{t(`about.${topic}`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
