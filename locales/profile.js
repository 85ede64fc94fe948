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
  closedJobs: {
    getting: 'Getting closed jobs',
    missing: 'Some closed jobs have not reached this phone yet',
  },
  percent: (fraction) => `${Math.floor(fraction * 100)}%`,
  outOfReach: 'Server out of reach. Saving on this device.',
  device: 'This device',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  haptics: 'Haptics',
  hapticsHelp: 'A tick on scans, keys and saves',
  signOut: 'Sign out',
  signOutTitle: (count) => `${changes(count)} not sent`,
  signOutHelp:
    'Unsent work stays on this device, until you sign in here again or a supervisor sends it for you.',
  signOutAnyway: 'Sign out anyway',
  about: (version, server) => `Version ${version} · ${server}`,
};

export const reviewWords = {
  title: (count) => `Needs review (${count})`,
  review: 'Review',
  stuck: 'Stuck',
  ops: { create: 'Added', update: 'Edited', delete: 'Deleted' },
  tried: (tries) => `Tried ${tries} times. It is safe here and will be tried again.`,
  yours: 'Yours',
  theirs: 'Now',
  notThere: 'No longer there',
  notListed: 'Not on the list',
  edit: 'Edit',
  look: { stage: 'Open the stage', jobStatus: 'Open the job' },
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

export const waitWords = {
  title: (count) => `Waiting to be sent (${count})`,
  colleague: (name) => `Waiting for unsent work by ${name}, which it builds on`,
  server: 'Waiting for the server to be in reach',
  serverUpdate: 'Waiting for the server to be updated',
  turn: 'Being sent',
  blocked: 'Saved, but it waits for a colleague’s unsent work',
  newerApp: (count) =>
    `${changes(count)} made with a newer release of this app will wait here until that release is back.`,
  leftBy: (name, count) => `Left by ${name} (${count})`,
  untilBack: (name) =>
    `They are sent when ${name} signs in here again. A supervisor can also send or discard them.`,
  sendAll: 'Send for them',
  discardAll: 'Discard all',
  sendQuestion: (name, count) => ({
    title: `Send ${changes(count)} by ${name}?`,
    message: 'It stays their work, and the history shows that you sent it.',
    confirmLabel: 'Send',
  }),
  discardQuestion: (name, count) => ({
    title: `Discard ${changes(count)} by ${name}?`,
    message: 'What they entered will be lost for good.',
    confirmLabel: 'Discard',
    danger: true,
  }),
};

function lostIn({ lost, draftsLost }) {
  if (lost === null)
    return 'Some unsent changes may have been lost. Check the jobs that were worked on since the last sync.';
  const parts = [
    lost > 0 && `${changes(lost)} could not be read, and must be entered again.`,
    draftsLost && 'Half-typed forms may have been lost.',
  ];
  return parts.filter(Boolean).join(' ') || 'Nothing was lost.';
}

export const deviceWords = {
  ahead: 'The server needs an update',
  behind: 'An update is ready',
  behindHelp: 'The server has a newer release. Work goes on meanwhile.',
  update: 'Update',
  noUpdateYet: 'The update could not be fetched. Try again in a moment.',
  clock: (span, ahead) => `This device’s clock is ${span} ${ahead ? 'ahead' : 'behind'}`,
  clockHelp:
    'Records use the server’s time. If the server’s clock is the wrong one, tell a supervisor.',
  rebuilt: 'The records on this device were damaged, and have been rebuilt',
  rescue: (report) =>
    [
      report.kept > 0 &&
        `${changes(report.kept)} not yet sent ${report.kept === 1 ? 'was' : 'were'} rescued.`,
      lostIn(report),
    ]
      .filter(Boolean)
      .join(' '),
  seen: 'OK',
  details: 'Details',
};
