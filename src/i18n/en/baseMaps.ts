export const baseMaps = {
  title: 'Offline maps',
  hint: 'A satellite picture or toposheet from a file',
  empty:
    'Add a satellite picture or a toposheet from an MBTiles file. It shows under your records without internet. Backups leave it out, so keep the file.',
  copying: 'Copying the file…',
  size: 'Size: {{megabytes}} MB',
  notInBackups:
    'Backups leave out offline maps. Keep their files, to add them again on another phone.',
  removeTitle: 'Remove this offline map?',
  removeMessage:
    '“{{name}}” will be removed from the app. It is in no backup, so you need its file to add it again.',
};

export const errors = {
  baseMapUnsupported:
    'This is not an MBTiles file. Ask the office for the map as MBTiles with PNG or JPG tiles.',
  baseMapNotRaster:
    'This MBTiles file has vector tiles, which cannot be shown. Ask for a copy with PNG or JPG tiles.',
  baseMapDamaged:
    'The map file is empty, incomplete or damaged. Ask for it again.',
  baseMapTooLarge:
    'The file is larger than 2 GB. Ask for a map of only your range or beat.',
  baseMapDuplicate: 'This map is already added, as “{{name}}”.',
};
