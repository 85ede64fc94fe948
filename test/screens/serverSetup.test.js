// Setup > Phones and Setup > Server. The stand-in has no network or backups, so their answers are given.
import { screen, waitFor } from '@testing-library/react-native';
import { phonesWords, serverStateWords } from '../../locales/serverSetup.js';
import { useSession } from '../../stores/sessionStore.js';
import { goTo, openApp, setAppState, setOnline, tap } from '../support/screens/app.js';

const OFF = {
  way: 'off',
  address: null,
  setUpUrls: [],
  fingerprint: null,
  problem: null,
  locked: null,
};
const ON = {
  ...OFF,
  way: 'shop_network',
  address: 'https://jobs-7k2f.local:8443',
  setUpUrls: ['http://192.168.1.20:8080/phone', 'http://10.0.0.4:8080/phone'],
  fingerprint: Array(32).fill('AB').join(':'),
};
const WELL = {
  version: '0.2.0',
  backup: {
    lastAt: '2020-03-04T12:00:00Z',
    sameDisk: true,
    folder: '/data/backups',
    problem: null,
  },
  disk: { freeBytes: 500 * 2 ** 20, totalBytes: 250 * 2 ** 30, problem: null },
  mail: { tried: true, problem: null },
  certificate: null,
};

// The server answers these routes from `answers`, and the switch changes what it answers.
async function openAsSupervisor(answers) {
  await openApp('supervisor');
  const { api } = useSession.getState();
  const { get } = api;
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (url, ...rest) => answers[url] ?? get(url, ...rest));
  return jest
    .spyOn(api, 'put')
    .mockImplementation(async (url, { on }) => (answers[url] = on ? ON : OFF));
}

test('the switch shows the code, the network can be chosen, and turning off asks first', async () => {
  const put = await openAsSupervisor({ '/server/phones': OFF });
  await goTo('/phones');
  await tap(phonesWords.switch, 'switch');
  await screen.findByLabelText(phonesWords.codeOf(ON.setUpUrls[0]));
  await screen.findByText('https://jobs-7k2f.local:8443/app/');
  await tap('10.0.0.4', 'radio');
  await screen.findByLabelText(phonesWords.codeOf(ON.setUpUrls[1]));

  await tap(phonesWords.switch, 'switch');
  await screen.findByText(phonesWords.closeTitle);
  expect(put).toHaveBeenCalledTimes(1);
  await tap(phonesWords.close);
  await screen.findByText(phonesWords.offHelp);
});

test('away from the PC the switch says why it is locked', async () => {
  await openAsSupervisor({ '/server/phones': { ...ON, locked: 'Only at the PC' } });
  await goTo('/phones');
  await screen.findByText('Only at the PC');
  expect(screen.getByRole('switch', { name: phonesWords.switch })).toBeDisabled();
});

test('a shop with its own certificate gets a code for the app itself, and no switch', async () => {
  await openAsSupervisor({
    '/server/phones': { ...OFF, way: 'own', address: 'https://jobs.example' },
  });
  await goTo('/phones');
  await screen.findByLabelText(phonesWords.codeOf('https://jobs.example/app/'));
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a fault reaches Setup when the app wakes, and goes once it is mended', async () => {
  const answers = { '/server': WELL };
  await openAsSupervisor(answers);
  await goTo('/setup');
  await screen.findByText(serverStateWords.onlyOneDisk);

  answers['/server'] = { ...WELL, disk: { ...WELL.disk, problem: 'Nearly full' } };
  await setAppState('active');
  await screen.findByText('Nearly full');
  await goTo('/server');
  await screen.findByText('500 MB of 250 GB');
  await screen.findByText(/^4 Mar 2020/);

  await setOnline(false);
  await tap(serverStateWords.checkAgain);
  await screen.findByText(serverStateWords.stale);
  await setOnline(true);
  await tap(serverStateWords.checkAgain);
  await waitFor(() => expect(screen.queryByText('Nearly full')).toBeNull());
});
