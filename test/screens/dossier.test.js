// Printing and sharing dossiers on a phone.
import { screen, waitFor } from 'expo-router/testing-library';
import { approve } from '../support/jobWork.js';
import { openApp, phone, setOnline, shop, tap } from '../support/screens/app.js';

test('Job Detail gives the dossier offline, on the paper that was chosen', async () => {
  const job = await shop.addJob({ jobNumber: 'A/1' });
  await openApp('operator', { at: `/job/${job.id}` });
  await setOnline(false);
  await tap('Dossier');
  await screen.findByText('A/1 · 1 page');
  await screen.findByText('Marked “Not complete”');
  await tap('Letter', 'radio');
  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  expect(phone.printed[0]).toMatchObject({ width: 612, height: 792 });
  expect(phone.printed[0].html).toContain('The device was offline');
});

test('a selection is shared as one PDF, and the sheet names the jobs that are not complete', async () => {
  await approve(shop, await shop.addJob({ jobNumber: 'J-1' }));
  await shop.addJob({ jobNumber: 'J-2' });
  await openApp('supervisor', { at: '/jobs' });
  await tap('Select jobs');
  await tap('Select all');
  await tap('Dossier');
  await screen.findByText(/^2 jobs · \d pages$/);
  expect(screen.getByText('Marked “Not complete”').parent.parent.parent).toHaveTextContent(
    /complete”J-2$/,
  );
  await tap('Share PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].html.match(/Page 1 of/g)).toHaveLength(2);
});
