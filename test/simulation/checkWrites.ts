import type {Change, ChangeLogEntry} from '@chartwren/domain';
import type {ServerState} from './serverState';
import type {Simulation} from './simulationState';
import type {LoggedWrite} from './WriteLog';

/** Every edit is valid, so only a refused earlier change can cause an error. */
const EXPECTED_ERROR_REASONS = ['row_not_found', 'reference_not_found'];

const isAutosave = (change: Change) =>
  change.op === 'update' && 'notes' in change.payload;

function isSuperseded(write: LoggedWrite, laterWrites: LoggedWrite[]): boolean {
  return (
    isAutosave(write.change) &&
    laterWrites.some(
      ({phone, change}) =>
        phone === write.phone &&
        change.row_id === write.change.row_id &&
        isAutosave(change),
    )
  );
}

/** After its first accepted result, a change must get that same result again. */
function wasEvaluatedTwice({results}: LoggedWrite): boolean {
  const acceptedIndex = results.findIndex(result => result.status !== 'error');
  return (
    acceptedIndex >= 0 &&
    results
      .slice(acceptedIndex)
      .some(result => result.status !== results[acceptedIndex].status)
  );
}

function wasRejectedWithoutCause(
  {refusedPhones}: Simulation,
  {phone, results, isDiscarded}: LoggedWrite,
): boolean {
  const reasons = results.flatMap(result => result.reason ?? []);
  return refusedPhones.has(phone)
    ? reasons.some(reason => !EXPECTED_ERROR_REASONS.includes(reason))
    : reasons.length > 0 || isDiscarded;
}

async function isConflictVisible({
  phone,
  change,
}: LoggedWrite): Promise<boolean> {
  const {conflicts, typedTexts} = phone.repositories;
  return isAutosave(change)
    ? (await typedTexts.listReplaced()).some(
        ({text}) => text === change.payload.notes,
      )
    : (await conflicts.listItems()).some(({id}) => id === change.id);
}

async function findViolation(
  simulation: Simulation,
  write: LoggedWrite,
  laterWrites: LoggedWrite[],
  logEntry: ChangeLogEntry | undefined,
) {
  if (wasEvaluatedTwice(write)) {
    return 'change evaluated twice';
  }
  if (wasRejectedWithoutCause(simulation, write)) {
    return 'valid change rejected';
  }
  if (write.isDiscarded || isSuperseded(write, laterWrites)) {
    return null;
  }
  if (!logEntry) {
    return 'change lost';
  }
  return logEntry.status === 'conflict' && !(await isConflictVisible(write))
    ? 'conflict not shown'
    : null;
}

/** Checks that each write was applied once, or visibly failed, or was superseded. */
export async function checkWrites(
  simulation: Simulation,
  state: ServerState,
): Promise<string[]> {
  const writes = simulation.writeLog.listWrites();
  const violations: string[] = [];
  for (const [index, write] of writes.entries()) {
    const logEntry = state.changeLog.find(({id}) => id === write.change.id);
    const violation = await findViolation(
      simulation,
      write,
      writes.slice(index + 1),
      logEntry,
    );
    if (violation) {
      violations.push(`${violation}: ${JSON.stringify(write.change)}`);
    }
  }
  return violations;
}
