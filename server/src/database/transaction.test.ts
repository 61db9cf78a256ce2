import {setImmediate} from 'node:timers/promises';
import {waitForQueries} from './transaction';

it("rejects with the first query's error when the second rejects earlier", async () => {
  const first = setImmediate().then(() => Promise.reject(new Error('first')));
  const second = Promise.reject(new Error('second'));

  await expect(waitForQueries([first, second])).rejects.toThrow('first');
});
