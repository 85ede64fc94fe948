// Setup as it used to be, worked back from its history.

/** A Setup record, or null, with those of its `events` undone that came after `instant`. */
export function withoutLaterEdits(record, events, instant) {
  const later = events.filter(({ at }) => at > instant).sort((a, b) => b.version - a.version);
  return record && Object.assign({ ...record }, ...later.map(({ old }) => old));
}

/** A Setup record without the edits made after `instant`; null if there is no such record. */
export async function asItStood(reader, entity, id, instant) {
  const record = await reader.get(entity, id);
  const events = await reader.find('setupEvent', { recordId: id, entity });
  return withoutLaterEdits(record, events, instant);
}
