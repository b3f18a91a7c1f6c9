export const common = {
  appName: 'Van Nondh',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  stopping: 'Stopping',
  save: 'Save',
  add: 'Add',
  edit: 'Edit',
  delete: 'Delete',
  clear: 'Clear',
  done: 'Done',
  share: 'Share',
  retry: 'Try again',
  yes: 'Yes',
  no: 'No',
  loading: 'Loading',
  choose: 'Choose',
  date: 'Date',
  time: 'Time',
  now: 'Now',
  offlineNotice: 'No internet. You can keep recording as usual.',
};

export const units = {
  cm: 'cm',
  m: 'm',
  km: 'km',
};

export const dateRanges = {
  all: 'All dates',
  today: 'Today',
  last7Days: 'Last 7 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  financialYear: 'This year',
  lastFinancialYear: 'Last year',
  custom: 'Choose dates',
  startDate: 'From date',
  endDate: 'To date',
};
