import type { FormatContext } from '../formatContext';
import { describeIssueError } from '../forms/formSchema';
import type { RecordType } from '../records/record';
import {
  formatColumnLabel,
  listFieldColumns,
  listImportFields,
} from './importColumns';
import type { RejectedRow } from './readRegister';

const MAX_EXCERPT_LENGTH = 60;

/** Returns the start of the filled cells on one line. */
export function formatExcerpt(cells: readonly (string | undefined)[]): string {
  const text = cells.filter(Boolean).join(', ').replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

/** Returns for each issue its field with the cell's text, and the reason. */
export function describeIssues(
  type: RecordType,
  { issues, texts }: RejectedRow,
  context: FormatContext,
) {
  const { t, language } = context;
  const fields = listImportFields(type);
  return issues.map(issue => {
    const field = fields.find(({ name }) => name === issue.name);
    const reason = describeIssueError(issue, context, field);
    if (!field) {
      return { subject: '', reason };
    }
    const { control } = field.codec;
    const label = formatColumnLabel({ key: field.name, field }, language);
    const excerpt = formatExcerpt(
      listFieldColumns(field).map(({ key }) => texts[key]),
    );
    const options =
      issue.errorCode === 'unknownOption' && 'options' in control
        ? control.options
        : [];
    return {
      subject: excerpt ? `${label}: “${excerpt}”` : label,
      reason:
        `${reason} ${options.map(option => t(`options.${option}`)).join(', ')}`.trim(),
    };
  });
}
