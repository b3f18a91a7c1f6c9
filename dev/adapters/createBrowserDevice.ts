import gujaratiRegularUrl from '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf?url';
import gujaratiBoldUrl from '@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf?url';
import latinRegularUrl from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf?url';
import latinBoldUrl from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf?url';
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import type { Device, FontFileName } from '../../src/adapters/platform';
import { encodeBlobAsBase64 } from './base64';
import { createBackButton } from './createBackButton';

async function fetchFont(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

export async function createBrowserDevice(): Promise<Device> {
  const fonts: Record<FontFileName, Promise<Blob>> = {
    'NotoSans-Regular.ttf': fetchFont(latinRegularUrl),
    'NotoSans-Bold.ttf': fetchFont(latinBoldUrl),
    'NotoSansGujarati-Regular.ttf': fetchFont(gujaratiRegularUrl),
    'NotoSansGujarati-Bold.ttf': fetchFont(gujaratiBoldUrl),
  };
  const iconFont = new FontFace('Ionicons', `url(${ioniconsUrl})`);
  document.fonts.add(iconFont);
  await Promise.all([iconFont.load(), ...Object.values(fonts)]);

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
    readFontBase64: async fileName => encodeBlobAsBase64(await fonts[fileName]),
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
