// Setup as it used to be, worked back from its history.

/** A Setup record without the edits made after `instant`; null if there is no such record. */
export async function asItStood(reader, entity, id, instant) {
  const record = await reader.get(entity, id);
  const events = await reader.find('setupEvent', { recordId: id, entity });
  const later = events.filter(({ at }) => at > instant).sort((a, b) => b.version - a.version);
  return record && Object.assign({ ...record }, ...later.map(({ old }) => old));
}
