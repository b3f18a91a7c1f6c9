import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FileSystem } from '../../files';
import type { Gallery, ImagePicker } from '../../photos';
import type { Documents } from '../../platform';
import { copyPickedDocument } from '../copyPickedDocument';

/** From Android 10, the system removes GPS tags unless ACCESS_MEDIA_LOCATION is granted. */
const MEDIA_LOCATION_API_LEVEL = 29;

export function createNativeGallery(
  files: FileSystem,
  documents: Documents,
): Gallery {
  const pickFromGallery: ImagePicker = async options => {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: options.maxCount,
      // Any other mode converts HEIC, which drops the EXIF data.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorCode} ${errorMessage}`,
      );
    }
    return Promise.all(
      assets.map(({ uri = '', fileName }) =>
        copyPickedDocument(files, { uri, name: fileName }, options),
      ),
    );
  };

  const pickFromFiles: ImagePicker = async options => {
    if (Number(Platform.Version) >= MEDIA_LOCATION_API_LEVEL) {
      // After a refusal the photos are still imported, without coordinates.
      await PermissionsAndroid.request(
        'android.permission.ACCESS_MEDIA_LOCATION',
      );
    }
    return documents.pickFiles({ kind: 'image', ...options });
  };

  return {
    pickFromGallery,
    pickFromFiles: Platform.OS === 'android' ? pickFromFiles : null,
  };
}
