declare module '@shopify/react-native-skia/lib/module/skia/web' {
  export { JsiSkApi } from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}
