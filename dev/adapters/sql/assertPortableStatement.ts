const LITERALS_AND_COMMENTS =
  /'(?:[^']|'')*'|"(?:[^"]|"")*"|--[^\n]*|\/\*[\s\S]*?\*\//g;
const TRIGGER_BODY =
  /^(\s*CREATE\s+(?:TEMP\w*\s+)?TRIGGER\b)[\s\S]*?;\s*END\b/i;
const MISSING_MODULE = /\bUSING\s+(?:fts\d\w*|rtree\w*|geopoly|dbstat)\b/i;
const MISSING_FUNCTION =
  /\b(?:a?(?:cos|sin|tan)h?|atan2|ceil|ceiling|degrees|exp|floor|ln|log|log10|log2|mod|pi|pow|power|radians|sqrt|trunc)\s*\(/i;

/** Follows SQLite's numbering: `?N` is parameter N, and `?` is the largest so far plus 1. */
function countParameters(code: string): number {
  let parameterCount = 0;
  for (const [, index] of code.matchAll(/\?(\d*)/g)) {
    parameterCount = index
      ? Math.max(parameterCount, Number(index))
      : parameterCount + 1;
  }
  return parameterCount;
}

function isSqlValue(value: unknown): boolean {
  return value === null || typeof value === 'string' || Number.isFinite(value);
}

/**
 * Throws for SQL that the phone's SQLite lacks, and for mistakes that its driver ignores
 * silently: a second statement, and a wrong parameter count.
 */
export function assertPortableStatement(
  statement: string,
  parameters: readonly unknown[],
): void {
  const code = statement.replace(LITERALS_AND_COMMENTS, ' ');
  if (/;\s*\S/.test(code.replace(TRIGGER_BODY, '$1'))) {
    throw new Error(`statement must be a single statement: ${statement}`);
  }
  const missingFeature =
    MISSING_MODULE.exec(code) ?? MISSING_FUNCTION.exec(code);
  if (missingFeature) {
    throw new Error(
      `The phone's SQLite is built without "${missingFeature[0]}": ${statement}`,
    );
  }
  const expectedCount = countParameters(code);
  if (parameters.length !== expectedCount) {
    throw new Error(
      `Expected ${expectedCount} parameters, received ${parameters.length}: ${statement}`,
    );
  }
  const index = parameters.findIndex(value => !isSqlValue(value));
  if (index !== -1) {
    throw new Error(
      `parameters[${index}] must be a string, a finite number or null, received ${String(parameters[index])}: ${statement}`,
    );
  }
}
