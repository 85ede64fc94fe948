// Words on the label screen, and on printed labels and job cards.
const labels = (count) => `${count} ${count === 1 ? 'label' : 'labels'}`;

export const labelWords = {
  title: (count) => (count === 1 ? 'QR label' : `${count} QR labels`),
  show: 'Show QR label',
  renumbered: (was, now) => ({
    title: `Print a new label for ${now}?`,
    message: `The old label still opens this job, but it reads ${was}.`,
    confirmLabel: 'Print new label',
    cancelLabel: 'Not now',
  }),
  layout: 'Layout',
  layouts: { label: 'Label', card: 'Job card', sheet: 'Sheet' },
  layoutHelp: {
    label: () => '100 × 50 mm, for a label printer. Print at actual size.',
    card: () => 'A full page for each job, with its details and stages.',
    sheet: (count, pages) =>
      `${labels(count)} to cut out, on ${pages} ${pages === 1 ? 'page' : 'pages'}.`,
  },
  paper: 'Paper',
  papers: { a4: 'A4', letter: 'Letter' },
  fileTitle: (kind, jobs) => (jobs.length === 1 ? `${kind} ${jobs[0].jobNumber}` : `${kind}s`),
  codeOf: (jobNumber) => `QR code of ${jobNumber}`,
  andMore: (count) => `and ${count} more`,
  unsent: 'Other phones can scan this once it has synced.',
  missing: (count) =>
    `${labels(count)} left out: the job was deleted, or has not reached this phone yet.`,
  none: 'No job to label',
  noneHelp: 'Choose jobs in the Jobs list.',
  lot: 'Jobs to print',
  lotOf: (first, last) => (first === last ? first : `${first} to ${last}`),
  lotHelp: (most) => `${most} are printed at a time.`,
  due: (day) => `Due ${day}`,
  cardColumns: ['Stage', 'Name', 'Date', 'Remarks'],
  scanEither: 'Scan either code with Welding Job Tracker to open this job.',
};
