type Tables = Record<string, object>;

/** Turns `A | B` into `A & B`. */
type Intersection<Union> = (
  Union extends unknown ? (value: Union) => void : never
) extends (value: infer Result) => void
  ? Result
  : never;

/** Joins the tables that features export under one name, such as `errors`, `fields` and `options`. */
export function mergeTables<Features extends Record<string, Tables>>(
  features: Features,
) {
  const messages: Tables = {};
  for (const tables of Object.values(features)) {
    for (const [name, table] of Object.entries(tables)) {
      messages[name] =
        name in messages ? { ...messages[name], ...table } : table;
    }
  }
  return messages as Intersection<Features[keyof Features]>;
}
