import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { createQueryClient } from './queryClient';

const queryKey = ['value'];

let queryClient: QueryClient;
let unsubscribe: () => void;

function observeQuery(queryFn: () => Promise<string>): void {
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  unsubscribe = observer.subscribe(jest.fn());
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it('repeats a first load once when it is invalidated in flight', async () => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the events')
    .mockResolvedValue('after the events');
  observeQuery(queryFn);

  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(queryKey)).toBe('after the events');
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('refetches a failed query until the server recovers', async () => {
  const error = new ApiError({ code: 'internal_error', message: '' }, 500);
  const queryFn = jest.fn().mockRejectedValue(error);
  observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(60_000);

  queryFn.mockResolvedValue('recovered');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(queryClient.getQueryData(queryKey)).toBe('recovered');
});

it('does not repeat a refused query', async () => {
  const error = new ApiError({ code: 'not_permitted', message: '' }, 403);
  const queryFn = jest.fn().mockRejectedValue(error);
  observeQuery(queryFn);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
