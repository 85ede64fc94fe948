// Words on the Scan tab and the viewfinder.
export const scanWords = {
  title: 'Scan',
  hint: 'Point at the code on a job card',
  looking: 'Looking for this job…',
  torch: 'Torch',
  retry: 'Try again',
  notOurs: 'That is not a job card’s code. If the card’s is beside it, cover this one.',
  isInvitation: 'That is an invitation. To add its owner, open Profile.',
  help: {
    no_job: 'It may be deleted, or not sent yet from the device that made it.',
    offline: 'This job has not reached this phone yet. Connect to the shop’s network.',
  },
  stillInView: 'This card was just scanned',
  openAgain: 'Open again',
  offline: 'Offline',
  gettingJobs: (fraction) => `Getting jobs ${Math.floor(fraction * 100)}%`,

  typeNumber: 'Type job number',
  jobNumber: 'Job number',
  open: 'Open job',
  typeFirst: 'Type the number printed on the job card',
  matches: 'Matching jobs',
  chooseMatch: 'Choose the job below, or type its whole number.',
  noMatch: 'No match on this phone. “Open job” asks the server too.',
  recent: 'Recently opened',
  recentFailed: 'Recent jobs could not be read',
  matchesFailed: 'Matching jobs could not be read',

  blocked: { denied: 'Camera access is off', missing: 'The camera is not available' },
  why: 'The camera is needed to read the QR code on a job card. Nothing is recorded.',
  missingHelp: 'This device has no camera, or another app is using it.',
  allow: 'Allow camera',
  openSettings: 'Open settings',
  browserHelp:
    'Select the icon beside the page’s address, and allow Camera. In the home-screen app, close it fully and open it again, or allow Camera in the browser’s settings.',
};
