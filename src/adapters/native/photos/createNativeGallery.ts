import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { v4 as generateUuid } from 'uuid';
import { createDocumentImagePicker } from '../../createDocumentImagePicker';
import type { FileSystem } from '../../files';
import { convertUriToPath, getBaseName } from '../../paths';
import type { Gallery, ImagePicker } from '../../photos';
import type { Documents, PickedFile } from '../../platform';
import { moveTemporaryFile } from './moveTemporaryFile';

/** From Android 10, the system removes GPS tags unless ACCESS_MEDIA_LOCATION is granted. */
const MEDIA_LOCATION_API_LEVEL = 29;

export function createNativeGallery(
  files: FileSystem,
  documents: Documents,
): Gallery {
  async function collectAsset(
    { uri = '', fileName }: Asset,
    outputDirectory: string,
  ): Promise<PickedFile> {
    const targetPath = `${outputDirectory}/${generateUuid()}`;
    const sourcePath = convertUriToPath(uri);
    // On Android the library copies only `content:` URIs. Any other path is the user's original.
    const isCopy =
      Platform.OS === 'ios' ||
      sourcePath.startsWith(`${files.cacheDirectory}/`);
    const transfer = isCopy
      ? moveTemporaryFile(files, sourcePath, targetPath)
      : files.copyFile(sourcePath, targetPath);
    const path = await transfer.then(
      () => targetPath,
      () => null,
    );
    return { fileName: fileName ?? getBaseName(uri), path };
  }

  const pickFromGallery: ImagePicker = async ({
    maxCount,
    outputDirectory,
  }) => {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Any other mode converts HEIC, which drops the EXIF data.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorCode} ${errorMessage}`,
      );
    }
    return Promise.all(
      assets.map(asset => collectAsset(asset, outputDirectory)),
    );
  };

  const pickFromFiles: ImagePicker = async options => {
    if (Number(Platform.Version) >= MEDIA_LOCATION_API_LEVEL) {
      // After a refusal the photos are still imported, without coordinates.
      await PermissionsAndroid.request(
        'android.permission.ACCESS_MEDIA_LOCATION',
      );
    }
    return createDocumentImagePicker(documents)(options);
  };

  return {
    pickFromGallery,
    pickFromFiles: Platform.OS === 'android' ? pickFromFiles : null,
  };
}
