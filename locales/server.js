// What the server says when a request fails before, or outside, the shop's rules.
export const serverWords = {
  noSuchRoute: 'There is nothing at this address',
  notBuilt: 'The web app has not been built. Run "npm run build"',
  tooLarge: 'This is too large to send',
  unreadable: 'The request could not be read',
  diskFull: 'The server’s disk is full, so nothing was saved there. Tell your supervisor',
  failed: 'The server could not finish this. Try again',
};
