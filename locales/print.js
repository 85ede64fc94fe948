// Words for printing and sharing.
export const printWords = {
  print: 'Print',
  printOrSave: 'Print or save as PDF',
  share: 'Share PDF',
  failed: (cause) => `The page could not be printed or shared: ${cause}`,
};
