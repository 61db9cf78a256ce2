import type {PushReply, PushRequest} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import type {AxiosResponse, InternalAxiosRequestConfig} from 'axios';
import {
  createNetworkError,
  flushPromises,
  respondWithStatus,
} from '../../dev/fakes';
import {respondWithApiError} from '../support/phone/networkFaults';
import type {SyncPhone} from '../support/phone/SyncPhone';
import {runRandomEdit} from './runRandomEdit';
import type {Weighted} from './SeededRandom';
import {addTrace, type Simulation} from './simulationState';

interface Exchange {
  simulation: Simulation;
  phone: SyncPhone;
  request: InternalAxiosRequestConfig;
  send: () => Promise<AxiosResponse>;
}

interface Fault extends Weighted {
  run(exchange: Exchange): Promise<AxiosResponse>;
}

const isPush = (request: InternalAxiosRequestConfig) =>
  request.url === '/sync/push';

function killAfterStatements(phone: SyncPhone, statementCount: number) {
  const {database} = phone.services;
  let remainingCount = statementCount;
  database.beforeExecute = () => {
    if (remainingCount-- === 0) {
      phone.kill();
    }
  };
}

const FAULTS: Record<string, Fault> = {
  none: {weight: 48, run: ({send}) => send()},
  dropRequest: {
    weight: 3,
    run: ({request}) => Promise.reject(createNetworkError(request)),
  },
  loseReply: {
    weight: 5,
    run: async ({request, send}) => {
      await send();
      throw createNetworkError(request);
    },
  },
  delayRequest: {
    weight: 2,
    run: async ({simulation, request, send}) => {
      if (isPush(request)) {
        simulation.delayedPushes.push(send);
      }
      throw createNetworkError(request);
    },
  },
  respondWith503: {
    weight: 2,
    run: ({request}) => respondWithApiError(request, 503),
  },
  respondWith413: {
    weight: 2,
    run: ({simulation, phone, request}) => {
      simulation.refusedPhones.add(phone);
      return respondWithApiError(request, 413);
    },
  },
  respondWithCaptivePortal: {
    weight: 1,
    run: ({simulation, request}) =>
      respondWithStatus(
        request,
        simulation.random.pickItem([200, 400, 401, 403]),
        '<html></html>',
      ),
  },
  killApp: {
    weight: 3,
    run: async ({simulation, phone, send}) => {
      const response = await send();
      killAfterStatements(phone, simulation.random.pickInteger(0, 8));
      return response;
    },
  },
  fillDisk: {
    weight: 1,
    run: async ({phone, send}) => {
      const response = await send();
      phone.services.database.isDiskFull = true;
      return response;
    },
  },
  editBeforeReply: {
    weight: 5,
    run: async ({simulation, phone, send}) => {
      const response = await send();
      await runRandomEdit(simulation, phone);
      return response;
    },
  },
  syncOtherPhoneBeforeReply: {
    weight: 3,
    run: async ({simulation, send}) => {
      const response = await send();
      const otherPhone = simulation.random.pickItem(simulation.phones);
      const isBusy = [...simulation.activeRequests.values()].includes(
        otherPhone,
      );
      if (otherPhone.isRunning && !isBusy) {
        await runRandomEdit(simulation, otherPhone);
        await otherPhone.sync.syncNow();
      }
      return response;
    },
  },
};

async function sendAndRecordResults({
  simulation,
  phone,
  request,
  send,
}: Exchange) {
  const response = await send();
  if (isPush(request) && response.status === 200) {
    const {changes}: PushRequest = JSON.parse(request.data);
    const {results}: PushReply = JSON.parse(response.data);
    changes.forEach((change, index) =>
      simulation.writeLog
        .recordChange(phone, change)
        .results.push(results[index]),
    );
  }
  if (![200, 401].includes(response.status)) {
    simulation.violations.push(
      `${request.url} returned status ${response.status}`,
    );
  }
  return response;
}

function sendWithFault(exchange: Exchange): Promise<AxiosResponse> {
  const {simulation, phone, request} = exchange;
  const send = () => sendAndRecordResults(exchange);
  if (!simulation.areFaultsEnabled) {
    return send();
  }
  if (request.url === '/sync') {
    // Small pages let faults fall between the pages of a pull.
    request.params.limit = simulation.random.pickItem([2, 5, 100]);
  }
  const [name, fault] = simulation.random.pickWeighted(FAULTS);
  // A transfer's URL is absolute, and its port and id differ between runs.
  const path = request.url?.replace(/.*(\/attachments).*/, '$1');
  addTrace(simulation, phone, `request ${path}, fault ${name}`);
  return fault.run({...exchange, send});
}

/**
 * Passes each request of `phone` through a random fault. They run one at a time, so
 * that a seed also decides the order of the replies.
 */
export function installFaults(simulation: Simulation, phone: SyncPhone) {
  const mutex = new Mutex();
  phone.services.network.addInterceptor((request, send) => {
    const response = mutex.runExclusive(() =>
      sendWithFault({simulation, phone, request, send}),
    );
    simulation.activeRequests.set(response, phone);
    return response.finally(() => simulation.activeRequests.delete(response));
  });
}

/** Waits for requests that outlived their sync, then ends the storage faults. */
export async function clearFaults(simulation: Simulation) {
  do {
    await Promise.allSettled(simulation.activeRequests.keys());
    await flushPromises();
  } while (simulation.activeRequests.size > 0);
  for (const {services} of simulation.phones) {
    services.database.isDiskFull = false;
    services.database.beforeExecute = undefined;
  }
}
