import { deleteRows } from '../../database/tables';
import type { AppServices } from '../../services/appServices';

/** Deletes the draft of recordId and the photos that only it holds. A saved record is unchanged. */
export async function discardDraft(
  { database, draftWriter, fileStore }: AppServices,
  recordId: string,
): Promise<void> {
  await draftWriter.runAndDropWrites(recordId, () =>
    deleteRows(database, 'drafts', [recordId]),
  );
  await fileStore.deleteUnreferencedFiles();
}
