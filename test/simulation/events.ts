import {
  addDays,
  DAY_MS,
  getDayBounds,
  MINUTE_MS,
  toClinicDate,
} from '@chartwren/domain';
import {createSession} from '../../server/src/auth/sessions';
import type {SyncPhone} from '../support/phone/SyncPhone';
import {createRowAction} from './editSupport';
import {runRandomEdit} from './runRandomEdit';
import type {Simulation, SimulationAction} from './simulationState';

/** Moves every wall clock and runs no timer, so only events start a sync. */
export function advanceClocks(
  {server, phones}: Simulation,
  durationMs: number,
) {
  for (const {clock} of [server, ...phones]) {
    clock.setTime(clock.now() + durationMs);
  }
}

export function getToday({server, clinic}: Simulation) {
  return toClinicDate(server.clock.now(), clinic.timezone);
}

export async function discardRejectedChanges(
  simulation: Simulation,
  phone: SyncPhone,
) {
  for (const change of await phone.listChanges()) {
    if (change.status === 'rejected') {
      await phone.repositories.pendingChanges.discardChange(change.id);
      simulation.writeLog.recordChange(phone, change).isDiscarded = true;
      if (change.op === 'insert') {
        simulation.attachedFiles.delete(change.row_id);
      }
    }
  }
  for (const upload of await phone.repositories.attachments.listUploadItems()) {
    if (upload.status === 'rejected') {
      await phone.repositories.attachments.discardUpload(upload.id);
      simulation.attachedFiles.delete(upload.id);
    }
  }
}

export const EVENTS: Record<string, SimulationAction> = {
  editRow: {weight: 90, run: runRandomEdit},
  syncNow: {weight: 40, run: (_simulation, phone) => phone.syncWithFiles()},
  toggleAirplaneMode: {
    weight: 8,
    run: async (_simulation, phone) =>
      (await phone.services.network.isConnected())
        ? phone.goOffline()
        : phone.goOnline(),
  },
  restartApp: {weight: 6, run: (_simulation, phone) => phone.restart()},
  selectDate: {
    weight: 8,
    run: (simulation, phone) =>
      phone.sync.selectDate(
        addDays(getToday(simulation), simulation.random.pickInteger(-25, 25)),
      ),
  },
  openChart: createRowAction({
    weight: 10,
    table: 'patients',
    run: (patient, phone) => phone.sync.openChart(patient.id),
  }),
  retryFailedChanges: {
    weight: 3,
    run: (_simulation, phone) =>
      phone.repositories.pendingChanges.retryFailedChanges(),
  },
  discardRejectedChanges: {weight: 3, run: discardRejectedChanges},
  deliverDelayedPush: {
    weight: 6,
    run: async simulation => simulation.delayedPushes.shift()?.(),
  },
  expireAccessTokens: {
    weight: 4,
    run: async simulation => advanceClocks(simulation, 16 * MINUTE_MS),
  },
  passMidnight: {
    weight: 3,
    run: async simulation => {
      const {ends_at} = getDayBounds(
        getToday(simulation),
        simulation.clinic.timezone,
      );
      advanceClocks(
        simulation,
        Date.parse(ends_at) - simulation.server.clock.now(),
      );
    },
  },
  // Long enough to evict charts and to expire every sign-in.
  passMonth: {
    weight: 1,
    run: async simulation => {
      const {pool, clock} = simulation.server;
      advanceClocks(simulation, 31 * DAY_MS);
      for (const phone of simulation.phones) {
        phone.kill();
        phone.tokens = await createSession(
          pool,
          phone.member.userId,
          clock.now(),
        );
      }
    },
  },
  restartServer: {
    weight: 2,
    run: async ({server}) => {
      await server.restart();
      // The round trip lets the HTTP client notice its closed connections.
      await server.pool.query('SELECT 1');
    },
  },
};
