import {addMinutes} from '@chartwren/domain';
import {AttachmentApi} from '../../src/services/api/AttachmentApi';
import {setUpTestServer} from '../support/server';
import {runSimulation} from './runSimulation';

const SAMPLE_SEEDS = [1, 2, 3];
const MAX_DETECTION_RUN_COUNT = 30;

// A spy must replace the export of the module that defines the function.
const checkpointModule = jest.requireActual<
  typeof import('../../src/services/database/syncCheckpoint')
>('../../src/services/database/syncCheckpoint');
const pushModule = jest.requireActual<
  typeof import('../../packages/domain/src/sync/applyChanges')
>('../../packages/domain/src/sync/applyChanges');
const mergeModule = jest.requireActual<
  typeof import('../../packages/domain/src/sync/mergeFields')
>('../../packages/domain/src/sync/mergeFields');

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

/** Runs seeds until one has a violation, and returns its violations. */
async function findViolations() {
  for (let seed = 1; seed <= MAX_DETECTION_RUN_COUNT; seed++) {
    const {violations} = await runSimulation(server, seed);
    if (violations.length > 0) {
      return violations.join('\n');
    }
  }
  return '';
}

describe('sync simulation', () => {
  it.each(SAMPLE_SEEDS)('finds no violation with seed %i', async seed => {
    const {violations} = await runSimulation(server, seed);

    expect(violations).toEqual([]);
  });

  it('detects a cursor that runs ahead of the stored rows', async () => {
    const {updateCheckpoint} = checkpointModule;
    jest
      .spyOn(checkpointModule, 'updateCheckpoint')
      .mockImplementation((transaction, values) =>
        updateCheckpoint(transaction, {
          ...values,
          cursor: addMinutes(values.cursor!, 1),
        }),
      );

    expect(await findViolations()).toContain('diverged');
  });

  it('detects a server that ignores its log of change ids', async () => {
    const {applyChanges} = pushModule;
    jest
      .spyOn(pushModule, 'applyChanges')
      .mockImplementation((changes, state, context) => {
        const outcome = applyChanges(
          changes,
          {...state, lostFieldsByChangeId: new Map()},
          context,
        );
        // Without this filter, the log's primary key would expose the fault first.
        const logEntries = outcome.logEntries.filter(
          ({id}) => !state.lostFieldsByChangeId.has(id),
        );
        return {...outcome, logEntries};
      });

    expect(await findViolations()).toContain('change evaluated twice');
  });

  it('detects a file that is marked uploaded without being sent', async () => {
    jest.spyOn(AttachmentApi.prototype, 'uploadFile').mockResolvedValue();

    expect(await findViolations()).toContain('file lost');
  });

  it('detects an allergy list that is replaced instead of merged', async () => {
    const {mergeFields} = mergeModule;
    jest.spyOn(mergeModule, 'mergeFields').mockImplementation(input =>
      mergeFields({
        ...input,
        payload: {...input.payload, previous_values: undefined},
      }),
    );

    expect(await findViolations()).toContain('added allergy missing');
  });
});
