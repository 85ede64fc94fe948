// The way back from a screen that throws, and from an address that leads nowhere.
import { screen } from '@testing-library/react-native';
import { arriveAt, goTo, openApp, tap } from '../support/screens/app.js';

jest.mock('../../screens/setup/Users.js', () => ({
  Users() {
    throw new Error('Broken on purpose');
  },
}));

test('a screen that throws says so, and leads back to Scan', async () => {
  await openApp('supervisor');
  // React logs the error that it catches.
  console.error = () => {};
  await goTo('/users');
  await screen.findByText('Broken on purpose');
  await tap('Back to Scan');
  await arriveAt('/');
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('an unknown address leads back to Scan', async () => {
  await openApp('supervisor', { at: '/setup-list/teapots' });
  await screen.findByText('There is no such page');
  await tap('Back to Scan');
  await arriveAt('/');
});
