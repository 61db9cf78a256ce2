import {randomInt} from 'node:crypto';
import {parseArgs} from 'node:util';
import {pino} from 'pino';
import {startTestServer} from '../support/server';
import {runSimulation} from './runSimulation';

const PROGRESS_INTERVAL = 50;

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

function parseOptions() {
  const {values} = parseArgs({
    options: {runs: {type: 'string'}, seed: {type: 'string'}},
  });
  return {
    runCount: parsePositiveInteger('runs', values.runs ?? '1'),
    firstSeed: parsePositiveInteger(
      'seed',
      values.seed ?? String(randomInt(1, 1e9)),
    ),
  };
}

async function main() {
  const {runCount, firstSeed} = parseOptions();
  console.log(`Seeds ${firstSeed} to ${firstSeed + runCount - 1}`);
  const server = await startTestServer({logger: pino({enabled: false})});
  let isInterrupted = false;
  process.on('SIGINT', () => {
    isInterrupted = true;
  });
  let failedCount = 0;
  try {
    for (let index = 0; index < runCount && !isInterrupted; index++) {
      const seed = firstSeed + index;
      const {violations, trace} = await runSimulation(server, seed);
      if (runCount === 1) {
        console.log(trace.join('\n'));
      }
      if (violations.length > 0) {
        failedCount++;
        console.error(
          `Seed ${seed} failed. Replay: npm run sync:simulate -- --seed ${seed}`,
        );
        console.error(violations.join('\n'));
      }
      const completedCount = index + 1;
      if (
        completedCount % PROGRESS_INTERVAL === 0 ||
        completedCount === runCount
      ) {
        console.log(
          `${completedCount} of ${runCount} runs, ${failedCount} failed`,
        );
      }
    }
  } finally {
    await server.stop();
  }
  process.exitCode = failedCount > 0 || isInterrupted ? 1 : 0;
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
