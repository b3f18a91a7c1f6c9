import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { RecordCluster } from '../../domain/map/clusters';
import { listClusterRecordIds } from '../../repositories/mapRecordRepository';
import { loadRecordWithPhotos } from '../../repositories/recordRepository';

const PAGE_LENGTH = 20;

/** Loads the records of cluster, newest first, one page at a time. */
export function useClusterRecords(cluster: RecordCluster) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['clusterRecords', cluster],
    async queryFn({ pageParam }) {
      const recordIds = await listClusterRecordIds(database, cluster, {
        limit: PAGE_LENGTH,
        offset: pageParam,
      });
      return Promise.all(
        recordIds.map(recordId => loadRecordWithPhotos(database, recordId)),
      );
    },
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_LENGTH ? pages.length * PAGE_LENGTH : undefined,
    select: ({ pages }) => pages.flat().filter(item => item !== null),
  });
}
