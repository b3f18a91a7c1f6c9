/** The backup and restore rows of Settings. */
export function BackupSection() {
  return null;
}
