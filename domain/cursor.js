// A sync cursor: a place in one site's sequence of changes. A restore starts a new epoch.
export const writeCursor = ({ epoch, seq }) => `${epoch}.${seq}`;

export function readCursor(text) {
  const match = /^(.{1,100})\.(\d{1,15})$/.exec(text);
  return match && { epoch: match[1], seq: Number(match[2]) };
}
