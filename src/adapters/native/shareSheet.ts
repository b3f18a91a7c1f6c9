import { Platform } from 'react-native';
// Metro does not defer a default import, so it stays out of the modules that start-up evaluates.
import Share from 'react-native-share';
import { convertPathToUri } from '../paths';
import type { OutputFile } from '../platform';

export async function shareFiles(
  outputFiles: readonly OutputFile[],
  caption?: string,
): Promise<boolean> {
  const urls = outputFiles.map(file => convertPathToUri(file.path));
  const { success } = await Share.open({
    // `urls` sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    // The library widens the type when the files' extensions differ.
    type: outputFiles[0]?.mimeType,
    // On iOS a chat app that is given text can drop the files.
    ...(caption && Platform.OS === 'android' && { message: caption }),
    failOnCancel: false,
  });
  return success;
}

export async function shareText(message: string): Promise<boolean> {
  return (await Share.open({ message, failOnCancel: false })).success;
}
