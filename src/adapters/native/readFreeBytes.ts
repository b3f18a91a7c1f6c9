import { getFSInfo } from 'react-native-fs';

/** For iOS. Metro selects the `.android` module on Android. */
export async function readFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}
