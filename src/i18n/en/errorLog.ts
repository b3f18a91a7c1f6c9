export const errorLog = {
  title: 'Error log',
  hint: 'Share it when you report a problem',
  introduction:
    'This log helps to find out what went wrong. It holds no names, locations or anything you typed, and it leaves this phone only when you share it.',
  appVersion: 'App version',
  phone: 'Phone',
  recentErrors: 'Recent errors ({{entryCount}})',
  empty: 'No errors so far.',
  repeated: '{{occurrenceCount}} times, last on {{time}}',
  share: 'Share error log',
  clearTitle: 'Clear the error log?',
  clearMessage: 'The list of errors will be deleted. Your records stay.',
  sources: {
    shown: 'An error was shown',
    render: 'A screen could not open',
    uncaught: 'An unexpected error',
    fatal: 'The app closed suddenly',
    rejection: 'A step did not finish',
    background: 'Background work failed',
  },
};
