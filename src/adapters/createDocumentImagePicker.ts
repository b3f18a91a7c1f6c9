import type { ImagePicker } from './photos';
import type { Documents } from './platform';

/** The documents picker has no limit other than one file or many. */
export function createDocumentImagePicker(documents: Documents): ImagePicker {
  return ({ maxCount, outputDirectory }) =>
    documents.pickFiles({
      kind: 'image',
      allowsMultiple: maxCount > 1,
      outputDirectory,
    });
}
