// Prints a printout, or shares it as a PDF, through the phone's own dialogs.
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const canSharePdf = true;

const points = (mm) => Math.round((mm * 72) / 25.4);

// A job number may hold a slash or a colon, which no file name can.
const fileNameOf = (title) => `${title.replace(/[^\p{L}\p{N}_-]+/gu, '-').slice(0, 60)}.pdf`;

async function makePdf({ title, html, widthMm, heightMm, marginMm }) {
  const margin = points(marginMm);
  const { uri } = await printToFileAsync({
    html,
    width: points(widthMm),
    height: points(heightMm),
    // iOS takes its margins from here, and Android from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the phone's text size to the paper.
    textZoom: 100,
  });
  const named = new File(Paths.cache, fileNameOf(title));
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

export async function sendToPrinter(page) {
  // Android's dialog ignores the paper size given with HTML, so it gets a finished PDF.
  const uri = await makePdf(page);
  try {
    await printAsync({ uri, orientation: page.widthMm > page.heightMm ? 'landscape' : 'portrait' });
  } catch (error) {
    // iOS reports a dialog closed without printing as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(page) {
  await shareAsync(await makePdf(page), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: page.title,
  });
}
