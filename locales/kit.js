// Words of the shared controls.
export const kitWords = {
  back: 'Back',
  cancel: 'Cancel',
  confirm: 'Confirm',
  done: 'Done',
  noClipboard: 'The clipboard is empty or could not be read. Paste into the box instead.',
  loading: 'Loading',
  failed: 'This could not be loaded',
  retry: 'Try again',
  optional: 'Optional',
  choose: 'Choose',
  none: 'None',
  nothingToChoose: 'Nothing to choose from yet',
  note: 'Note',
  required: 'Required',
  clearSearch: 'Clear search',
  clear: (label) => `Clear ${label}`,
};

export const dateWords = {
  today: 'Today',
  yesterday: 'Yesterday',
  now: 'Now',
  unfinished: (withTime) => `Fill in the whole ${withTime ? 'date and time' : 'date'}`,
  notSet: 'Not set',
  setTo: (label, shortcut) => `${shortcut}: ${label}`,
};

export const keypadWords = {
  mark: 'Decimal mark',
  minus: 'Minus',
  erase: 'Erase',
  empty: 'empty',
};
