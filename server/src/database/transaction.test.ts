import {setImmediate} from 'node:timers/promises';
import {waitForQueries} from './transaction';

it('rejects with the error that aborted the transaction', async () => {
  const aborted = Promise.reject({code: '25P02'});
  const failed = setImmediate().then(() => Promise.reject({code: '23514'}));

  await expect(waitForQueries([aborted, failed])).rejects.toEqual({
    code: '23514',
  });
});
