import type {Clinic} from '@chartwren/domain';
import type {SyncPhone} from '../support/phone/SyncPhone';
import type {TestServer} from '../support/server';
import type {SeededRandom, Weighted} from './SeededRandom';
import type {WriteLog} from './WriteLog';

export interface Simulation {
  server: TestServer;
  clinic: Clinic;
  phones: SyncPhone[];
  random: SeededRandom;
  writeLog: WriteLog;
  /** The bytes of each attached file that was not discarded, by attachment id. */
  attachedFiles: Map<string, Buffer>;
  /** Ids are random, so rows are picked in this creation order instead. */
  rowIds: Set<string>;
  /** What happened, for the failure report. */
  trace: string[];
  violations: string[];
  areFaultsEnabled: boolean;
  /** The phones that got a 413. No other phone may have a change rejected. */
  refusedPhones: Set<SyncPhone>;
  activeRequests: Map<Promise<unknown>, SyncPhone>;
  /** Each sends a push that its phone has already given up on. */
  delayedPushes: (() => Promise<unknown>)[];
}

export interface SimulationAction extends Weighted {
  run(simulation: Simulation, phone: SyncPhone): Promise<unknown>;
}

export function addTrace(
  simulation: Simulation,
  phone: SyncPhone,
  text: string,
) {
  simulation.trace.push(`phone ${simulation.phones.indexOf(phone)}: ${text}`);
}
