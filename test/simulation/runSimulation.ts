import {inspect} from 'node:util';
import {SECOND_MS} from '@chartwren/domain';
import type {TestServer} from '../support/server';
import {checkFiles} from './checkFiles';
import {checkMergeRules} from './checkMergeRules';
import {checkPhone} from './checkPhone';
import {checkWrites} from './checkWrites';
import {createSimulation} from './createSimulation';
import {advanceClocks, discardRejectedChanges, EVENTS} from './events';
import {clearFaults, installFaults} from './faults';
import {readServerState} from './serverState';
import {addTrace, type Simulation} from './simulationState';

const STEP_COUNT = 60;

export type SimulationResult = Pick<Simulation, 'violations' | 'trace'>;

async function runStep(simulation: Simulation) {
  const {random, phones} = simulation;
  const phone = random.pickItem(phones);
  const [name, event] = random.pickWeighted(
    phone.isRunning ? EVENTS : {startApp: EVENTS.restartApp},
  );
  advanceClocks(simulation, random.pickItem([0, 1, 20 * SECOND_MS]));
  addTrace(simulation, phone, name);
  await event.run(simulation, phone);
  await clearFaults(simulation);
  if (phone.sync.getState().failure === 'unexpected') {
    simulation.violations.push(`${name} ended in an unexpected sync error`);
  }
}

/** Ends the faults, and lets every phone push its changes and pull the others'. */
async function syncWithoutFaults(simulation: Simulation) {
  simulation.areFaultsEnabled = false;
  for (const phone of simulation.phones) {
    if (!phone.isRunning) {
      await phone.start();
    }
    await phone.repositories.pendingChanges.retryFailedChanges();
    await phone.goOnline();
    await phone.files.transferFiles();
    await discardRejectedChanges(simulation, phone);
  }
  for (const phone of simulation.phones) {
    await phone.sync.syncNow();
  }
}

async function listViolations(simulation: Simulation): Promise<string[]> {
  const state = await readServerState(simulation);
  const writes = simulation.writeLog.listWrites();
  const violations = await Promise.all([
    simulation.violations,
    checkWrites(simulation, state),
    checkMergeRules(writes, state),
    checkFiles(simulation, state),
    ...simulation.phones.map(phone => checkPhone(simulation, phone, state)),
  ]);
  return violations.flat();
}

/** Runs the edits and faults that `seed` determines in a new clinic on `server`. */
export async function runSimulation(
  server: TestServer,
  seed: number,
): Promise<SimulationResult> {
  const simulation = await createSimulation(server, seed);
  const {phones, trace} = simulation;
  phones.forEach(phone => installFaults(simulation, phone));
  try {
    for (let index = 0; index < STEP_COUNT; index++) {
      await runStep(simulation);
    }
    await syncWithoutFaults(simulation);
    return {trace, violations: await listViolations(simulation)};
  } catch (error) {
    return {trace, violations: [`run failed: ${inspect(error, {depth: 0})}`]};
  } finally {
    phones.forEach(phone => phone.kill());
  }
}
