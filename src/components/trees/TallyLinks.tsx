import { useNavigation } from '@react-navigation/native';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { joinDetails } from '../../domain/collections';
import {
  formatTallyExtent,
  formatTallyHeading,
  type Tally,
} from '../../domain/trees/tally';
import { getDayTallyQuery } from '../../hooks/home/homeQueries';
import { useToday } from '../../hooks/ui/useToday';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { FooterButton } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';

interface TallyLinkProps {
  tally: Tally;
  /** Moves the heading into the subtitle. */
  title?: string;
  testID: string;
}

export function TallyLink({ tally, title, testID }: TallyLinkProps) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const heading = formatTallyHeading(tally, t);
  return (
    <LinkRow
      icon="list-outline"
      title={title ?? (heading || t('tally.title'))}
      subtitle={
        title
          ? joinDetails([
              t('tally.treeCount', { count: tally.treeCount }),
              heading,
            ])
          : formatTallyExtent(tally, context)
      }
      onPress={() =>
        navigation.navigate('Tally', { tallyId: tally.id }, { pop: true })
      }
      testID={testID}
    />
  );
}

/** Leads back to the tally in progress, such as after a restart. */
export function TodayTallyLink() {
  const { t } = useFormatContext();
  const { database } = useServices();
  const tally = useFocusedQuery(getDayTallyQuery(database, useToday())).data;
  return tally ? (
    <TallyLink
      tally={tally}
      title={t('tally.today')}
      testID="open-today-tally"
    />
  ) : null;
}

export function TallyListButton() {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  return (
    <FooterButton
      label={t('tally.listTitle')}
      icon="list-outline"
      variant="secondary"
      onPress={() => navigation.navigate('TallyList')}
      testID="open-tallies"
    />
  );
}
