// A live query whose inputs change faster than the store answers.
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useLive } from '../../hooks/useLive.js';
import { openApp } from '../support/screens/app.js';

test('keys typed during a slow search lead to one more search, for the last of them', async () => {
  await openApp('operator', { at: '/profile' });
  const asked = [];
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const search = (text) => {
    asked.push(text);
    return slow.then(() => `Found ${text}`);
  };
  const { result, rerender } = renderHook((text) => useLive(() => search(text), [text]), {
    initialProps: 'J',
  });
  for (const text of ['J-', 'J-1', 'J-10']) rerender(text);
  await act(async () => finish());
  await waitFor(() => expect(result.current).toMatchObject({ data: 'Found J-10', loading: false }));
  expect(asked).toEqual(['J', 'J-10']);
});
