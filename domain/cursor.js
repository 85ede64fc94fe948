// A sync cursor: a place in one site's sequence of changes. The epoch names the run of writes
// that the place lies in, and only the server can tell whether two epochs share a past.
export const writeCursor = ({ epoch, seq }) => `${epoch}.${seq}`;

export function readCursor(text) {
  const match = /^(.{1,100})\.(\d{1,15})$/.exec(text);
  return match && { epoch: match[1], seq: Number(match[2]) };
}
