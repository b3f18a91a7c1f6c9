/** Home's card for the last backup. */
export function BackupStatusCard() {
  return null;
}
