import type { Adapters } from '../../adapters';
import {
  formatLogEntry,
  type ErrorLogEntry,
} from '../../domain/errorLog/errorLogEntry';
import { toLocalDate } from '../../domain/time/dateTime';
import { createTemporaryDirectory } from '../../services/storage/directories';

/** Opens the share sheet with entries as a text file, which the next start-up removes. */
export async function shareErrorLog(
  { files, documents }: Adapters,
  entries: readonly ErrorLogEntry[],
  systemDescription: string,
): Promise<void> {
  const directory = await createTemporaryDirectory(files);
  const path = `${directory}/van-nondh-errors-${toLocalDate(new Date())}.txt`;
  const sections = [systemDescription, ...entries.map(formatLogEntry)];
  await files.writeText(path, `${sections.join('\n\n')}\n`);
  await documents.shareFiles([{ path, mimeType: 'text/plain' }]);
}
