// Setup's lists and users, and through them the shared record form.
import { screen } from '@testing-library/react-native';
import {
  arriveAt,
  goTo,
  openApp,
  restartApp,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';

const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

async function editWelder() {
  const colleague = await shop.as('supervisor2');
  const { id } = await colleague.add('/setup/welders', { name: 'Bay 2', qualificationCode: 'A' });
  await openApp('supervisor');
  await goTo(`/setup-list/welder/${id}`);
  return {
    at: `/setup-list/welder/${id}`,
    async editElsewhere(values) {
      await colleague.put(`/setup/welders/${id}`, { version: 1, ...values });
      await sync();
    },
    async stored() {
      await sync();
      return (await colleague.get('/setup')).welders[0];
    },
  };
}

test('a cross-field error shows while other fields are blank, and a bad number names its cause', async () => {
  await openApp('supervisor', { at: '/setup-list/wps/new' });
  await typeInto('Min. voltage', '30');
  await typeInto('Max. voltage', '24');
  await screen.findByText('The minimum is above the maximum');
  expect(screen.queryByText('Required')).toBeNull();

  await typeInto('Max. voltage', '1,250');
  await tap('Save');
  await screen.findByText('Required');
  await screen.findByText(/1\.25.*1250/);
  expect(await valueOf('Min. voltage')).toBe('30');
});

test('a draft survives a restart, until "Start over"', async () => {
  await openApp('supervisor', { at: '/setup-list/machine/new' });
  await typeInto('Name', 'SAW');
  await restartApp({ at: '/setup-list/machine/new' });
  expect(await valueOf('Name')).toBe('SAW');

  await tap('Start over');
  expect(await valueOf('Name')).toBe('');
  await restartApp({ at: '/setup-list/machine/new' });
  expect(await valueOf('Name')).toBe('');
});

test('a record is switched off, not deleted', async () => {
  const welder = await editWelder();
  await tap('In use', 'switch');
  await tap('Save');
  expect(await welder.stored()).toMatchObject({ name: 'Bay 2', active: false });
  await goTo('/setup-list/welder');
  await screen.findByText('Not in use');
});

test('an edit that arrives under an open form is shown first, and both edits are kept', async () => {
  const welder = await editWelder();
  await typeInto('Name', 'Bay 3');
  await welder.editElsewhere({ qualificationCode: 'B' });
  await tap('Save');
  await screen.findByText('Updated by someone else — review');
  expect(await welder.stored()).toMatchObject({ name: 'Bay 2' });

  await tap('Save');
  expect(await welder.stored()).toMatchObject({ name: 'Bay 3', qualificationCode: 'B' });
});

test('an old draft warns when the same field has changed since', async () => {
  const welder = await editWelder();
  await typeInto('Name', 'Bay 3');
  await welder.editElsewhere({ name: 'Bay 4', qualificationCode: 'B' });
  await restartApp({ at: welder.at });
  await screen.findByText('Bay 4');
  expect([await valueOf('Name'), await valueOf('Qualification code')]).toEqual(['Bay 3', 'B']);
});

test('a user is added, after a failed save and a taken address that both keep the form', async () => {
  await openApp('supervisor', { at: '/users' });
  await tap('Add user');
  await typeInto('E-mail address', 'Operator@shop.test');
  await tap('Role: Operator');
  await tap('Inspector');
  await setOnline(false);
  await tap('Save');
  await screen.findByText('The server is out of reach');

  await setOnline(true);
  await tap('Save');
  await screen.findByText('Someone already has this e-mail address');
  await typeInto('E-mail address', 'qc@shop.test');
  await tap('Save');
  await arriveAt('/users');
  expect(await screen.findByText('Inspector · qc@shop.test')).toBeTruthy();
});
