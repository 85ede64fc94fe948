// Words for printing and sharing.
import { counted } from './counted.js';

export const printWords = {
  print: 'Print',
  printOrSave: 'Print or save as PDF',
  share: 'Share PDF',
  page: (page, pages) => `Page ${page} of ${pages}`,
  continued: (title) => `${title}, continued`,
  failed: (cause) => `The page could not be printed or shared: ${cause}`,
};

export const dossierWords = {
  title: 'Dossier',
  stage: 'Print this stage',
  cycle: 'Print record',
  close: 'Close',
  making: (done, jobs) => (jobs > 1 ? `Making ${done + 1} of ${jobs}…` : 'Making the pages…'),
  waiting: 'Waiting for the shop’s records to reach this device…',
  ready: (what, pages) => `${what} · ${counted(pages, 'page')}`,
  jobs: (count) => counted(count, 'job'),
  marked: (mark) => `Marked “${mark}”`,
  andMore: (jobNumbers, more) => jobNumbers.join(', ') + (more > 0 ? ` and ${more} more` : ''),
  cures: {
    unsent: 'Sync, or review the change on Profile.',
    partial: 'Connect to the server to fetch them.',
  },
  retry: 'Try again',
  gone: (count) => `${counted(count, 'job')} left out: deleted, or no longer on this device.`,
  tooMany: (most) => `Print at most ${most} dossiers at a time`,
  failed: 'The pages could not be made',
};
