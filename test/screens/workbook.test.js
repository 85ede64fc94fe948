// Setup > Export workbook, on a phone: into a file, and from there to the share sheet.
import { screen, waitFor } from '@testing-library/react-native';
import { workbookProblems, workbookWords as words } from '../../locales/workbook.js';
import { ruleWords } from '../../locales/workflow.js';
import { useSession } from '../../stores/sessionStore.js';
import { arriveAt, goTo, openApp, phone, setOnline, shop, tap } from '../support/screens/app.js';

test('the workbook is shared whole, also after the token ran out, and replaces the last', async () => {
  await openApp('supervisor', { at: '/setup' });
  await tap(new RegExp(words.title));
  const { api } = useSession.getState();
  const { signed } = api;
  let tries = 0;
  jest
    .spyOn(api, 'signed')
    .mockImplementation((call) =>
      signed((server) => call(tries++ ? server : { ...server, headers: {} })),
    );
  await tap(words.make);
  await screen.findByText(words.made);
  expect(phone.requests).toContain('POST /auth/refresh');
  expect(phone.shared[0].uri).toMatch(/^cache\/workbook\/job-records-to-[\d-]+\.xlsx$/);
  expect(Buffer.concat(phone.files.get(phone.shared[0].uri)).includes('xl/workbook.xml')).toBe(
    true,
  );

  await tap(words.share);
  await waitFor(() => expect(phone.shared).toHaveLength(2));
  await tap(`Today: ${words.from}`);
  expect(screen.queryByText(words.made)).toBeNull();
  await tap(words.make);
  await waitFor(() => expect(phone.shared).toHaveLength(3));
  expect([...phone.files.keys()]).toEqual([expect.stringMatching(/job-records-from-/)]);
});

test('a long download shows how far it is, and can be cancelled', async () => {
  await openApp('supervisor', { at: '/workbook' });
  const { api } = useSession.getState();
  const { get } = api;
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (url, ...rest) =>
      url === '/export/progress' ? { fraction: 0.42 } : get(url, ...rest),
    );
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  phone.onPiece = (piece) => held.then(() => piece);
  await tap(words.make);
  await screen.findByText(/^42%/);
  await tap(words.cancel);
  goOn();
  await screen.findByRole('button', { name: words.make });
  expect(screen.queryByText(words.failed)).toBeNull();
  expect(phone.shared).toEqual([]);
});

test('a download that ends early, or never starts, says so and leaves no file', async () => {
  await openApp('supervisor', { at: '/workbook' });
  let pieces = 0;
  phone.onPiece = (piece) => (pieces++ ? null : piece.subarray(0, 100));
  await tap(words.make);
  await screen.findByText(workbookProblems.brokeOff);

  await shop.set({ fail: true });
  await tap(words.make);
  await screen.findByText('Switched to fail');

  await setOnline(false);
  await tap(words.make);
  await screen.findByText(ruleWords.unreachable);
  expect([phone.shared, [...phone.files]]).toEqual([[], []]);
});

test('only a supervisor reaches it', async () => {
  await openApp('inspector');
  await goTo('/workbook');
  await arriveAt('/');
});
