// The workbook as one of the browser's downloads.
import { WORKBOOK_TYPE } from '../../domain/workbook.js';

export const isShared = false;

// The last one stays until the next, since a browser may ask where to save it and wait.
let address = null;

export function openFile(name) {
  const pieces = [];
  const discard = () => void pieces.splice(0);
  return {
    write: (bytes) => pieces.push(bytes),
    discard,
    finish() {
      if (address) URL.revokeObjectURL(address);
      address = URL.createObjectURL(new Blob(pieces, { type: WORKBOOK_TYPE }));
      discard();
      const link = Object.assign(document.createElement('a'), { href: address, download: name });
      return async () => link.click();
    },
  };
}
