// Reads a workbook back, with another library than the one that wrote it.
import readExcelFile from 'read-excel-file/node';

/** By each sheet's name: its `headings`, its `cells` by row, and its `rows` keyed by heading. */
export async function readWorkbook(file) {
  const sheets = {};
  for (const { sheet, data } of await readExcelFile(file, { trim: false })) {
    const [headings, ...cells] = data;
    const rows = cells.map((row) => Object.fromEntries(headings.map((name, n) => [name, row[n]])));
    sheets[sheet] = { headings, cells, rows };
  }
  return sheets;
}

/** The workbook that `person` gets from a shop of `openShop`, by default in UTC. */
export async function exportedBy({ app }, { token }, query = {}) {
  const reply = await app.inject({
    url: '/export.xlsx',
    query: { zone: 'UTC', ...query },
    headers: { authorization: `Bearer ${token}` },
  });
  if (reply.statusCode !== 200) throw new Error(reply.body);
  return readWorkbook(reply.rawPayload);
}

export const columnOf = ({ rows }, heading) => rows.map((row) => row[heading]);
