// Small values kept beside the records: the cursor, drafts, and what a screen remembers.
export async function readValue(tx, key) {
  const [row] = await tx.all('SELECT value FROM notes WHERE key = ?', key);
  return row ? JSON.parse(row.value) : null;
}

export async function writeValue(tx, key, value) {
  if (value === null) await tx.run('DELETE FROM notes WHERE key = ?', key);
  else await tx.run('REPLACE INTO notes VALUES (?, ?)', key, JSON.stringify(value));
  tx.changed.add(key);
}

export const draftKeyOf = (key) => `draft/${key}`;
export const rememberedKeyOf = (key) => `remembered/${key}`;
