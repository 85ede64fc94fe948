// Every route under each platform's preset, and the controls that differ between the two.
import { readdirSync } from 'node:fs';
import { BackHandler, Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shellWords } from '../../locales/shell.js';
import { askForNote } from '../../stores/promptStore.js';
import { heatShop } from '../support/heatShop.js';
import { openApp, pathname, restartApp, shop, tap, typeInto } from '../support/screens/app.js';

const isAndroid = Platform.OS === 'android';

test('every route opens', async () => {
  const heat = heatShop(['J-1001']);
  const supervisor = await shop.as('supervisor');
  const { id: entry, jobId } = (await supervisor.send([...heat.changes, ...heat.start()])).at(-1);
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => /\.js$/.test(file) && !/_layout|\+|\.web\./.test(file))
    .map((file) =>
      `/${file.replaceAll('\\', '/')}`
        .replace(/\(tabs\)\/|(index)?\.js$/g, '')
        .replace('/job/[id]', `/job/${jobId}`)
        .replace('[id]', 'new')
        .replace('[entry]', entry)
        .replace('[stage]', 'welding_line')
        .replace('[entity]', 'wps'),
    );
  expect(routes).toContain(`/job/${jobId}/heat/${entry}/round`);

  await openApp('supervisor');
  for (const at of routes) {
    await restartApp({ at });
    await waitFor(() => {
      expect([at, screen.queryAllByRole('button').length > 0]).toEqual([at, true]);
      // On iOS every tab is mounted, and one that is out of sight has not loaded.
      if (isAndroid || !/^\/(jobs|profile|setup)?$/.test(pathname()))
        expect([at, screen.queryAllByLabelText('Loading').length]).toEqual([at, 0]);
    });
    const deadEnds = [shellWords.crashed, shellWords.notFound].flatMap(screen.queryAllByText);
    expect([at, deadEnds.length]).toEqual([at, 0]);
  }
});

test("a day from the system's picker is saved as that day", async () => {
  const picked = new Date(2031, 2, 9, 23, 30);
  await openApp('supervisor', { at: '/job/new' });
  await typeInto('Job number', 'J-7');
  await typeInto('Part description', 'Roll');
  await typeInto('Material', '42CrMo4');
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  await tap('Due date: Not set');
  if (!isAndroid) {
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked),
    );
    await tap('Done');
  }
  await tap('Save');
  const supervisor = await shop.as('supervisor');
  await waitFor(async () =>
    expect((await supervisor.get('/jobs')).jobs).toMatchObject([{ dueDate: '2031-03-09' }]),
  );
});

test("Android's back button closes a sheet, and iOS has none to listen to", async () => {
  await openApp('operator');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await act(async () => void askForNote({ title: 'Why?' }));
  await act(async () => listen.mock.calls.forEach(([, onBack]) => onBack()));
  listen.mockRestore();
  expect(screen.queryByText('Why?') === null).toBe(isAndroid);
});
