import { updateReportForm } from './reportForm';

it.each([
  ['own', ['paid']],
  ['staff', undefined],
])(
  'gives source %s the statuses %j of the initial source',
  (source, expectedStatuses) => {
    const form = { type: 'livestockKill', statuses: ['paid'] };
    expect(updateReportForm(form, { source }).statuses).toEqual(
      expectedStatuses,
    );
  },
);
