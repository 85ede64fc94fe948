// Words of the app's frame: tabs, and what shows when it cannot start.
export const shellWords = {
  appName: 'Welding Job Tracker',
  tabs: { index: 'Scan', jobs: 'Jobs', profile: 'Profile', setup: 'Setup' },
  cannotOpen: 'The job cards on this device could not be opened',
  crashed: 'Something went wrong',
  crashedHelp: 'Everything that you saved is still on this device.',
  backToScan: 'Back to Scan',
  notFound: 'There is no such page',
  secondTab: 'Already open in another tab',
  secondTabHelp:
    'Job cards are stored in this browser, and one tab can use them at a time. If the button does nothing, close the other tab.',
  useHere: 'Use it here',
};
