// Ids that phone and server work out separately, and agree on.
import { parse, v5 } from 'uuid';

// Part of the stored format: another value would give every stage a new id.
const NAMESPACE = parse('6f1d7c1e-52b4-4a0c-9d57-0b8e3c5a91f2');

export const derivedId = (from, purpose) => v5(`${from}/${purpose}`, NAMESPACE);
