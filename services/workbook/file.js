// The workbook as a file on the phone, handed to its share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { WORKBOOK_TYPE } from '../../domain/workbook.js';

export const isShared = true;

/** `finish()` answers the function that hands the file over. */
export function openFile(name) {
  // The last one stays until now, since the app that took it may read it much later.
  const folder = new Directory(Paths.cache, 'workbook');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open();
  return {
    write: (bytes) => handle.writeBytes(bytes),
    discard() {
      handle.close();
      file.delete();
    },
    finish() {
      handle.close();
      const UTI = 'org.openxmlformats.spreadsheetml.sheet';
      return () => shareAsync(file.uri, { mimeType: WORKBOOK_TYPE, UTI, dialogTitle: name });
    },
  };
}
