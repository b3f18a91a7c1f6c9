export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const REPLACEMENTS: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup characters, then those that XML 1.0 forbids. A valid surrogate pair matches as one. */
const SPECIAL_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[&<>"'\x00-\x08\x0B\x0C\x0E-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/g;

function replaceMatch(match: string): string {
  return match.length > 1 ? match : (REPLACEMENTS[match] ?? ' ');
}

/** Escapes text for an HTML or XML element or attribute. A forbidden character becomes a space. */
export function escapeMarkup(text: string): string {
  return text.replace(SPECIAL_PATTERN, replaceMatch);
}
