// Prints a printout in the app's place. Given a frame, several phones print the page around it.

// The browser's print dialog is also its way to save a PDF.
export const canSharePdf = false;

const IN_PLACE_OF_APP = `
  html, body { height: auto; overflow: visible; }
  html { color-scheme: light !important; }
  body > :not(#printout) { display: none !important; }
  #printout { display: block; }`;

// A glove often taps twice, and a phone's dialog is slow to cover the app.
const DIALOG_OPENS_MS = 1500;

let putAway = null;

export async function sendToPrinter(page) {
  putAway?.();
  const printout = new DOMParser().parseFromString(page.html, 'text/html');
  const style = Object.assign(printout.querySelector('style'), { media: 'print' });
  style.prepend(IN_PLACE_OF_APP);
  const sheet = Object.assign(document.createElement('div'), { id: 'printout', hidden: true });
  sheet.append(...printout.body.childNodes, style);
  document.body.append(sheet);
  // The title names the PDF.
  const { title } = document;
  document.title = page.title;

  // A phone returns from print() at once, and draws the page again whenever the paper or the
  // printer is changed. Only a touch or a key in the app shows that its dialog has closed.
  const shown = new AbortController();
  putAway = () => {
    putAway = null;
    shown.abort();
    sheet.remove();
    document.title = title;
  };
  const listening = { capture: true, signal: shown.signal };
  setTimeout(() => {
    for (const event of ['pointerdown', 'keydown'])
      window.addEventListener(event, putAway, listening);
  }, DIALOG_OPENS_MS);
  window.print();
}

export const sharePdf = sendToPrinter;
