import {QueryObserver} from '@tanstack/react-query';
import {createQueryClient, invalidateTables} from './queryClient';

function observeQuery(queryClient, queryFn) {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['visits'],
    queryFn,
    meta: {tables: ['visits']},
  });
  observer.subscribe(() => {});
  return observer;
}

it('reads again if a commit arrives during the first read', async () => {
  const queryClient = createQueryClient();
  const observer = observeQuery(
    queryClient,
    jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after'),
  );

  await invalidateTables(queryClient, ['visits']);

  expect(observer.getCurrentResult().data).toBe('after');
});

it('does not read again after a commit to another table', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValue('rows');
  observeQuery(queryClient, queryFn);

  await invalidateTables(queryClient, ['patients']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
