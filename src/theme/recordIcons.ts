export const RECORD_ICONS = {
  tree: 'leaf-outline',
  tourDiary: 'walk-outline',
  sighting: 'eye-outline',
  livestockKill: 'paw-outline',
  rescue: 'medkit-outline',
} as const;
