import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText, Heading, MutedText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RouteProps } from '../../navigation/routes';

const TOPICS = ['purpose', 'privacy', 'googleMap', 'onlyCopy'] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  const { t } = useFormatContext();
  return (
    <Screen title={t('about.title')} testID="about">
      <ScrollBody>
        <View>
          <AppText variant="title" color="accent">
            {t('common.appName')}
          </AppText>
          <MutedText>{t('about.version', { version })}</MutedText>
        </View>
        {TOPICS.map(topic => (
          <Card key={topic}>
            <Heading>{t(`about.${topic}Title`)}</Heading>
            <AppText color="secondaryText">{t(`about.${topic}`)}</AppText>
          </Card>
        ))}
        <LinkRow
          icon="bug-outline"
          title={t('errorLog.title')}
          subtitle={t('errorLog.hint')}
          onPress={() => navigation.navigate('ErrorLog')}
          testID="open-error-log"
        />
      </ScrollBody>
    </Screen>
  );
}
