// What can go wrong with the records kept on this phone.
export const storeWords = {
  newerRelease: 'This phone holds data from a newer release. Update the app to open it.',
  notLoaded: 'Part of the app did not load. Check the connection, then reload this page.',
  notInReview: 'This change is no longer waiting for review',
};

export const shopWords = { someone: 'A colleague' };
