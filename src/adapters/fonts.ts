/** Where each font is in node_modules. The native builds bundle it under its base name. */
export const FONT_MODULE_PATHS = {
  'NotoSans-Regular.ttf':
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  'NotoSans-Bold.ttf':
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  'NotoSansGujarati-Regular.ttf':
    '@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf',
  'NotoSansGujarati-Bold.ttf':
    '@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf',
};

export type FontFileName = keyof typeof FONT_MODULE_PATHS;
