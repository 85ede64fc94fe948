// The text of a pull's page. It is JSON with each table's rows on a line of their own, so the rows
// go from the server's database to the phone's as text, and neither side makes objects of them.

/** Each of `tables` is { entity, columns, rows }, where `rows` is JSON text with no line break. */
export function writeTablePage(tables, rest) {
  const parts = tables.map(
    ({ rows, ...heading }) => `${JSON.stringify(heading).slice(0, -1)},"rows":\n${rows}\n}`,
  );
  return `{"tables":[${parts.join()}],${JSON.stringify(rest).slice(1)}`;
}

/** Leaves each table's `rows` as text. An error's body has one line, and is read as plain JSON. */
export function readTablePage(text) {
  const lines = text.split('\n');
  const page = JSON.parse(lines.map((line, n) => (n % 2 === 0 ? line : n)).join(''));
  for (const table of page.tables ?? []) table.rows = lines[table.rows];
  return page;
}
