export const sharing = {
  includeLocation: 'Include location',
  locationOnHint: 'Anyone who gets this can find the spot.',
  locationOffHint: 'No coordinates, map links, stamped photos or routes.',
  omitted: 'Left out: {{items}}',
  stampedPhotos_one: '{{count}} photo stamped with the location',
  stampedPhotos_other: '{{count}} photos stamped with the location',
  excessPhotos_one: '{{count}} photo after the first {{limit}}',
  excessPhotos_other: '{{count}} photos after the first {{limit}}',
  damagedPhotos_one: '{{count}} damaged photo',
  damagedPhotos_other: '{{count}} damaged photos',
  damagedRecords_one: '{{count}} damaged record',
  damagedRecords_other: '{{count}} damaged records',
  checkGallery:
    'A gallery photo goes as it is. Check that no other app has stamped the location on it.',
  clipboardHint:
    'The text is also copied. Paste it if the chat shows only the photos.',
  sendDay: 'Send today’s report',
  dayRecords_one: '{{count}} record today',
  dayRecords_other: '{{count}} records today',
  dayTitle: 'Daily report',
  emptyDay: 'No records today',
};
