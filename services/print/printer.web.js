// Prints a printout from a hidden frame, since expo-print would print the app's own page.

// The browser's print dialog is also its way to save a PDF.
export const canSharePdf = false;

let frame = null;

export async function sendToPrinter(page) {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: page.title, srcdoc: page.html });
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

export const sharePdf = sendToPrinter;
