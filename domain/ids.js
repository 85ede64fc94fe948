// Ids start with the time (UUID version 7), so that new rows go at the end of an index. Random ones
// land all over it, and a large shop then rewrites most of its indexes for each page of a sync.
import { parse, v5 } from 'uuid';

// Part of the stored format: another value would give every stage a new id.
const NAMESPACE = parse('6f1d7c1e-52b4-4a0c-9d57-0b8e3c5a91f2');
const TIME_PART = /^[0-9a-f]{8}-[0-9a-f]{4}-7/;

/** An id that phone and server work out separately, and agree on. It keeps the time of `from`. */
export function derivedId(from, purpose) {
  const time = TIME_PART.exec(from)?.[0] ?? '';
  return time + v5(`${from}/${purpose}`, NAMESPACE).slice(time.length);
}
