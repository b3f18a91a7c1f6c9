export { DiaryCalendarScreen } from '../../screens/diary/DiaryCalendarScreen';
export { PendingClaimsScreen } from '../../screens/incidents/PendingClaimsScreen';
export { DraftsScreen } from '../../screens/records/DraftsScreen';
export { RecordListScreen } from '../../screens/records/list/RecordListScreen';
export { TallyListScreen } from '../../screens/trees/TallyListScreen';
