// What can go wrong with the records kept on this phone.
export const storeWords = {
  notArrived: 'Part of the app has not arrived. Connect to the shop’s network, then try again.',
  notLoaded: 'Part of the app did not load. Check the connection, then reload this page.',
  lookAgain: 'Open it, look at what it now holds, and decide again',
  damaged: 'The records on this device are damaged, and are being rebuilt. Try again in a moment.',
  full: 'This device’s storage failed, most likely because it is full. Free some space and try again.',
  privateWindow: 'A private window cannot keep job cards. Open this page in an ordinary window.',
  notInReview: 'This change is no longer waiting for review',
};

export const shopWords = { someone: 'A colleague' };
