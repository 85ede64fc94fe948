// Words of the shared record form.
export const formWords = {
  save: 'Save',
  yes: 'Yes',
  no: 'No',
  blank: '—',
  onePerLine: 'One item on each line',
  noneYet: 'There are none yet.',
  noneInSetup: 'There are none yet. A supervisor adds them in Setup.',
  setupOnTheWay: 'Setup is on its way',
  setupOnTheWayHelp: 'It arrives while the phone is on the shop’s network.',
  restored: 'Restored what you had typed',
  startOver: 'Start over',
  check: (labels) => `Not saved. Check: ${labels.join('; ')}`,
  onlyFault: (label, problem) => `Not saved. ${label}: ${problem}`,
  isItRight: (label) => `Is the ${inSentence(label)} right?`,
  saveIt: 'Save it',
  correctIt: 'Correct it',
  notSaved: 'Not saved',
  theirValues: 'It now holds the values below. Save again to keep what you typed.',
  items: (count) => `${count} ${count === 1 ? 'item' : 'items'}`,
  newTitle: (label) => `New ${inSentence(label)}`,
  editTitle: (label) => `Edit ${inSentence(label)}`,
};

// "Machine" loses its capital and "WPS" keeps its own.
export const inSentence = (label) =>
  label.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
