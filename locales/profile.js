// Words of Profile: sync, changes that need attention, and this device's settings.
const changes = (count) => `${count} ${count === 1 ? 'change' : 'changes'}`;

export const profileWords = {
  title: 'Profile',
  sync: 'Sync',
  queue: 'Sync queue',
  allSent: 'Everything has been sent',
  noneWaiting: 'Nothing is waiting to be sent',
  waiting: (count) => `${changes(count)} saved on this device only`,
  lastSync: 'Last sync',
  never: 'Not yet',
  syncNow: 'Sync now',
  downloading: 'Downloading job cards',
  percent: (fraction) => `${Math.floor(fraction * 100)}%`,
  others: (count) =>
    `${changes(count)} by colleagues will wait on this device until they sign in again.`,
  outOfReach: 'Server out of reach. Saving on this device.',
  device: 'This device',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  haptics: 'Haptics',
  hapticsHelp: 'A tick on scans, keys and saves',
  signOut: 'Sign out',
  signOutTitle: (count) => `${changes(count)} not sent`,
  signOutHelp:
    'Unsent work stays on this device, and nobody else sees it until you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  about: (version, server) => `Version ${version} · ${server}`,
};

export const reviewWords = {
  title: (count) => `Needs review (${count})`,
  stuckTitle: (count) => `Not getting through (${count})`,
  review: 'Review',
  stuck: 'Stuck',
  ops: { create: 'Added', update: 'Edited', delete: 'Deleted' },
  tried: (tries) => `Tried ${tries} times. It is safe here and will be tried again.`,
  yours: 'You entered',
  theirs: 'It now holds',
  showMore: (count) => `Show ${count} more`,
  applyAgain: 'Apply again',
  applied: 'Applied again',
  renumber: 'Renumber',
  renumberTitle: 'Give this job another number',
  renumberHelp: 'It keeps its entries, and its QR code still opens it.',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardHelp: 'What you entered will be lost for good.',
};
