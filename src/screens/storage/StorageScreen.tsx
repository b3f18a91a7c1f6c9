import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { BaseMapBackupNote } from '../../components/map/BaseMapBackupNote';
import { Heading, MutedText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { LoadingState } from '../../components/ui/LoadingState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { sumSizeBytes } from '../../domain/backup/archiveLayout';
import {
  formatTransferSize,
  roundUpSize,
} from '../../domain/backup/describeBackup';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import {
  measureStorage,
  REMOVABLE_CATEGORIES,
  STORAGE_CATEGORIES,
  type RemovableCategory,
} from '../../services/storage/measureStorage';
import { deleteRemovableFiles } from '../../usecases/storage/cleanUpStorage';

type StorageUsage = Awaited<ReturnType<typeof measureStorage>>;

function UsageCard({ bytesByCategory, freeBytes }: StorageUsage) {
  const context = useFormatContext();
  const { t } = context;
  const usages = STORAGE_CATEGORIES.map(category => ({
    category,
    // Rounded as it is displayed, so that the rows add up to the total.
    sizeBytes: roundUpSize(bytesByCategory[category]),
  })).filter(({ sizeBytes }) => sizeBytes > 0);
  const formatSize = (sizeBytes: number) =>
    formatTransferSize(sizeBytes, context);
  return (
    <Card gap="sm">
      <View>
        <Heading variant="title">
          {t('storageUsage.used', { size: formatSize(sumSizeBytes(usages)) })}
        </Heading>
        <MutedText>
          {t('storageUsage.free', { size: formatSize(freeBytes) })}
        </MutedText>
      </View>
      <View>
        {usages.map(({ category, sizeBytes }) => (
          <ValueRow
            key={category}
            label={t(`storageUsage.${category}`)}
            text={formatSize(sizeBytes)}
            testID={`storage-${category}`}
          />
        ))}
      </View>
    </Card>
  );
}

function RemovalRow({
  category,
  sizeBytes,
}: {
  category: RemovableCategory;
  sizeBytes: number;
}) {
  const context = useFormatContext();
  const { t } = context;
  const confirmAndDelete = useDeleteQuestion();
  const { showNotice } = useNotices();
  const deletion = useAction(deleteRemovableFiles);
  const size = formatTransferSize(sizeBytes, context);

  const confirmRemoval = () =>
    confirmAndDelete({
      title: t(`storageUsage.${category}Action`),
      message: t(`storageUsage.${category}Warning`, { size }),
      async onDelete() {
        await deletion.mutateAsync(category);
        showNotice(t('storageUsage.freed', { size }));
      },
    });

  return deletion.isPending ? (
    <LoadingState />
  ) : (
    <LinkRow
      icon="trash-outline"
      iconColor={category === 'leftovers' ? 'warning' : 'danger'}
      title={t(`storageUsage.${category}Action`)}
      subtitle={t('storageUsage.frees', { size })}
      onPress={confirmRemoval}
      testID={`storage-remove-${category}`}
    />
  );
}

/** Shows what takes space, and removes the files that no record uses. */
export function StorageScreen() {
  const { t } = useFormatContext();
  const services = useServices();
  const query = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorage(services),
    refetchOnMount: 'always',
  });

  function renderUsage(usage: StorageUsage) {
    const categories = REMOVABLE_CATEGORIES.filter(
      category => usage.bytesByCategory[category] > 0,
    );
    return (
      <ScrollBody>
        <UsageCard {...usage} />
        {categories.map(category => (
          <RemovalRow
            key={category}
            category={category}
            sizeBytes={usage.bytesByCategory[category]}
          />
        ))}
        {categories.length === 0 && (
          <Banner tone="info" message={t('storageUsage.nothingToRemove')} />
        )}
        <BaseMapBackupNote />
      </ScrollBody>
    );
  }

  return (
    <Screen title={t('storageUsage.title')} testID="storage">
      <QueryState query={query}>{renderUsage}</QueryState>
    </Screen>
  );
}
