import { onlineManager } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { ApiError } from '../services/api/ApiError';
import { QueryView } from './QueryView';
import { Text } from './Text';

type Query = ComponentProps<typeof QueryView<string>>['query'];

const serverError = new ApiError(
  { code: 'internal_error', message: 'pq: deadlock detected' },
  500,
);

function renderQuery(overrides: Partial<Query>, isOnline = true) {
  const refetch = jest.fn(async () => undefined);
  const query = {
    data: undefined,
    error: null,
    dataUpdatedAt: Date.now() - 14.5 * 60_000,
    isFetching: false,
    refetch,
    ...overrides,
  };
  onlineManager.setOnline(isOnline);
  render(<QueryView query={query}>{data => <Text>{data}</Text>}</QueryView>);
  return { refetch };
}

test('shows skeletons before the first result', () => {
  renderQuery({ isFetching: true });
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('shows an error in the user’s words, and Retry refetches', async () => {
  const { refetch } = renderQuery({ error: serverError });
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(
    screen.getByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a 403 hides cached data', () => {
  renderQuery({
    data: 'cached',
    error: new ApiError({ code: 'not_permitted', message: '' }, 403),
  });
  expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  expect(screen.queryByText('cached')).toBeNull();
});

test.each([
  [false, null, 'You’re offline. Updated 14 min ago'],
  [true, serverError, 'Can’t refresh. Updated 14 min ago'],
])(
  'cached data stays, with its age, when isOnline=%s and error=%s',
  (isOnline, error, expectedText) => {
    renderQuery({ data: 'cached', error }, isOnline);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('cached')).toBeOnTheScreen();
  },
);

test('offline with no cache says so instead of loading', () => {
  renderQuery({}, false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
