import { z } from 'zod';
import { createRowParser, idSchema } from '../schemas';

/** Where the files of each kind lie, both in a store and in an archive. */
const FILE_LAYOUTS = {
  photo: { directoryName: 'photos', extension: 'jpg' },
  geometry: { directoryName: 'geometry', extension: 'json' },
};

export type FileKind = keyof typeof FILE_LAYOUTS;
export const FILE_KINDS = Object.keys(FILE_LAYOUTS) as FileKind[];
export const FILE_DIRECTORY_NAMES = FILE_KINDS.map(
  kind => FILE_LAYOUTS[kind].directoryName,
);

/** An immutable file, as the rows that reference it describe it. */
export const storedFileSchema = z.object({
  id: idSchema,
  sizeBytes: z.int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type StoredFile = z.infer<typeof storedFileSchema>;

export interface FileWithKind extends StoredFile {
  kind: FileKind;
}

export const parseFileWithKind = createRowParser<FileWithKind>(
  storedFileSchema.extend({ kind: z.enum(FILE_KINDS) }),
);

const FILE_PATH_PATTERN = /^\w+\/([\w-]{1,64})\.\w+$/;

export type FileKey = Pick<FileWithKind, 'kind' | 'id'>;

export function getRelativeFilePath({ kind, id }: FileKey): string {
  const { directoryName, extension } = FILE_LAYOUTS[kind];
  return `${directoryName}/${id}.${extension}`;
}

/** directory is a store or an unpacked archive. */
export function getStoredFilePath(directory: string, file: FileKey): string {
  return `${directory}/${getRelativeFilePath(file)}`;
}

/** Returns the id of the file at relativePath, or null when no stored file has such a path. */
export function parseFileId(relativePath: string): string | null {
  const id = FILE_PATH_PATTERN.exec(relativePath)?.[1];
  return id &&
    FILE_KINDS.some(kind => getRelativeFilePath({ kind, id }) === relativePath)
    ? id
    : null;
}

export function countPhotos(files: readonly FileWithKind[]): number {
  return files.filter(({ kind }) => kind === 'photo').length;
}
