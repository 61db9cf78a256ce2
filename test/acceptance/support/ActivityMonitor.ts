import {getAdapter, type AxiosAdapter} from 'axios';
import {flushPromises} from '../../../dev/fakes';

/** A result reaches the screen through TanStack Query's timer, then React's scheduler. */
const IDLE_TURN_COUNT = 3;

async function waitForEventLoopTurn() {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  await flushPromises();
}

/** Tracks requests and renders, so that no wait depends on the machine's speed. */
export class ActivityMonitor {
  private idleTurnCount = 0;
  private readonly openRequests = new Set<Promise<unknown>>();

  /** Real HTTP. A request that an interceptor holds back does not reach it. */
  readonly transport: AxiosAdapter = request => {
    const response = getAdapter('fetch')(request).finally(() => {
      this.openRequests.delete(response);
      this.recordActivity();
    });
    this.openRequests.add(response);
    return response;
  };

  readonly recordActivity = () => {
    this.idleTurnCount = 0;
  };

  readonly waitForIdle = async () => {
    this.recordActivity();
    while (this.idleTurnCount < IDLE_TURN_COUNT) {
      this.idleTurnCount += 1;
      await waitForEventLoopTurn();
      await Promise.allSettled(this.openRequests);
    }
  };
}
