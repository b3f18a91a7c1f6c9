import gujaratiRegularUrl from '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf?url';
import gujaratiBoldUrl from '@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf?url';
import latinRegularUrl from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf?url';
import latinBoldUrl from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf?url';
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import type { FontFileName } from '../../src/adapters/fonts';
import type { Device } from '../../src/adapters/platform';
import { encodeBlobAsBase64 } from './base64';
import { createBackButton } from './createBackButton';
import { defineDeferredAsset, fetchBlob } from './deferredAssets';

function defineFont(url: string) {
  return defineDeferredAsset(() => fetchBlob(url));
}

const FONT_LOADERS: Record<FontFileName, () => Promise<Blob>> = {
  'NotoSans-Regular.ttf': defineFont(latinRegularUrl),
  'NotoSans-Bold.ttf': defineFont(latinBoldUrl),
  'NotoSansGujarati-Regular.ttf': defineFont(gujaratiRegularUrl),
  'NotoSansGujarati-Bold.ttf': defineFont(gujaratiBoldUrl),
};

export async function createBrowserDevice(): Promise<Device> {
  const iconFont = new FontFace('Ionicons', `url(${ioniconsUrl})`);
  document.fonts.add(iconFont);
  await iconFont.load();

  const { subscribeToBackButton, pressBackButton } = createBackButton();
  // An open Modal stops this event at the document, as it takes the back button on Android.
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      pressBackButton();
    }
  });

  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  return {
    subscribeToBackButton,
    setColorScheme(colorScheme) {
      document.getElementById('app')!.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    getLocale: () => navigator.language,
    readFontBase64: async fileName =>
      encodeBlobAsBase64(await FONT_LOADERS[fileName]()),
    copyToClipboard(text) {
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    setKeepAwake(isEnabled) {
      wakeLock?.then(sentinel => sentinel?.release());
      // A hidden or headless page is refused the lock.
      wakeLock = isEnabled
        ? navigator.wakeLock.request().catch(() => null)
        : null;
    },
  };
}
