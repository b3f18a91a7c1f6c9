/** Runs statement as a fault of the disk would change the row: no trigger fires and no CHECK holds. */
export function damageRow(database, statement, parameters = []) {
  return database.runTransaction(async sql => {
    const triggers = await sql.execute(
      "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'trigger' ORDER BY rowid",
    );
    for (const { name } of triggers) {
      await sql.execute(`DROP TRIGGER ${name}`);
    }
    await sql.execute('PRAGMA ignore_check_constraints = ON');
    await sql.execute(statement, parameters);
    await sql.execute('PRAGMA ignore_check_constraints = OFF');
    for (const { definition } of triggers) {
      await sql.execute(definition);
    }
  });
}
