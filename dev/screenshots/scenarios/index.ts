import {
  captureLock,
  captureMembership,
  captureSettings,
  captureSignIn,
} from './access';
import {captureChart, captureChartStates, capturePatients} from './patients';
import {captureAppointment, captureToday} from './schedule';
import type {Scenario} from './steps';
import {captureSync, captureSyncNotices, captureUpload} from './sync';
import {captureReadings, captureVisit, captureVisitStates} from './visit';

export const SCENARIOS: Record<string, Scenario> = {
  today: captureToday,
  appointment: captureAppointment,
  visit: captureVisit,
  visitStates: captureVisitStates,
  readings: captureReadings,
  chart: captureChart,
  chartStates: captureChartStates,
  patients: capturePatients,
  sync: captureSync,
  syncNotices: captureSyncNotices,
  upload: captureUpload,
  settings: captureSettings,
  membership: captureMembership,
  signIn: captureSignIn,
  lock: captureLock,
};

/** Returns every scenario if `names` is empty. */
export function selectScenarios(names: string[]): Scenario[] {
  const knownNames = Object.keys(SCENARIOS);
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `scenario "${unknownName}" is not one of ${knownNames.join(', ')}`,
    );
  }
  return (names.length > 0 ? names : knownNames).map(name => SCENARIOS[name]);
}
