/** For iOS, which needs no link: its copy is an APFS clone. Metro selects the `.android` module on Android. */
export async function createSymbolicLink(
  _sourcePath: string,
  _linkPath: string,
): Promise<boolean> {
  return false;
}
