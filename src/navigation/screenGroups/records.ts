export { MapScreen } from '../../screens/map/MapScreen';
export { CameraScreen } from '../../screens/photos/CameraScreen';
export { PhotoSetScreen } from '../../screens/photos/PhotoSetScreen';
export { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
export { RecordDetailScreen } from '../../screens/records/detail/RecordDetailScreen';
export { RecordFormScreen } from '../../screens/records/form/RecordFormScreen';
export { TallyScreen } from '../../screens/trees/TallyScreen';
