import { Linking, Platform } from 'react-native';
import type { FileSystem } from '../../files';
import type { IncomingFiles } from '../../platform';
import { copyPickedDocument } from '../copyPickedDocument';
import { statDocument } from './statDocument';

/** Leaves out the sign-in redirect. A copy on iOS moves its source, so that must be in the Inbox. */
function isIncomingUri(uri: string): boolean {
  return Platform.OS === 'android'
    ? /^(content|geo):/i.test(uri)
    : /^file:.*Inbox\/[^/]+$/.test(uri);
}

export function createNativeIncomingFiles(files: FileSystem): IncomingFiles {
  return {
    subscribe(listener) {
      const reportedUris = new Set<string>();
      let isSubscribed = true;
      function reportUri(uri: string) {
        if (isSubscribed && isIncomingUri(uri)) {
          reportedUris.add(uri);
          listener(uri);
        }
      }
      const subscription = Linking.addEventListener('url', ({ url }) =>
        reportUri(url),
      );
      // MainActivity makes each new intent the initial one, so one can arrive both ways.
      Linking.getInitialURL().then(
        uri => uri && !reportedUris.has(uri) && reportUri(uri),
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    copyFile: async (uri, options) =>
      copyPickedDocument(files, { uri, ...(await statDocument(uri)) }, options),
  };
}
