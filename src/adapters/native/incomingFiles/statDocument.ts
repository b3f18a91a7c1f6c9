import { convertUriToPath, getBaseName } from '../../paths';

/** For iOS, whose URI ends in the name. Metro selects the `.android` module on Android. */
export async function statDocument(uri: string) {
  return { name: getBaseName(convertUriToPath(uri)) };
}
