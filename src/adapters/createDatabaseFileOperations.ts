import type { FileSystem } from './files';
import type { SqlDriver } from './sql';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** The file half of a SqlDriver whose databases are plain files in databaseDirectory. */
export function createDatabaseFileOperations(
  files: FileSystem,
  databaseDirectory: string,
): Omit<SqlDriver, 'openConnection'> {
  async function transferFiles(
    operation: 'copyFile' | 'moveFile',
    databaseName: string,
    outputDirectory: string,
  ) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const fileName = databaseName + suffix;
      const sourcePath = `${databaseDirectory}/${fileName}`;
      if ((await files.getFileSize(sourcePath)) !== null) {
        await files[operation](sourcePath, `${outputDirectory}/${fileName}`);
      }
    }
  }

  return {
    copyDatabaseFiles: (databaseName, outputDirectory) =>
      transferFiles('copyFile', databaseName, outputDirectory),
    moveDatabaseFiles: (databaseName, outputDirectory) =>
      transferFiles('moveFile', databaseName, outputDirectory),
  };
}
