// What makes two jobs the same part: its serial number, with that customer. Stored with each job.
import { jobKeyOf } from '../jobNumber.js';

// What people write for a part that has no serial number.
const NO_SERIAL = /^(?:NA|NONE|NIL|NO|NOSERIAL|TB[ACD]|UNKNOWN|VARIOUS|NEW|X+|0+|\?*)$/;

/** R-417 and "r 417" are one part, but 1-12 and 11-2 are two. Null with no serial number. */
export function partKeyOf({ customer, serialNumber }) {
  const serial = jobKeyOf(serialNumber ?? '').replace(/(?<!\d)[-./_#]|[-./_#](?!\d)/g, '');
  const owner = (customer ?? '').normalize('NFKD').replace(/[^\p{L}\p{N}]/gu, '');
  // The limit is PostgreSQL's, for an entry in an index.
  return NO_SERIAL.test(serial) ? null : `${serial} ${owner.toUpperCase()}`.slice(0, 500);
}
