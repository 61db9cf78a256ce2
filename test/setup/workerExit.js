const {runInThisContext} = require('node:vm');

// A test file's `process` is a copy.
const workerProcess = runInThisContext('process');

// Jest reports a leak if a worker takes 500 ms to exit, which Node can spend on
// freeing a large heap. process.exit skips that step. `beforeExit` is emitted
// only when no handle is open, so a real leak is still reported.
if (!workerProcess.listeners('beforeExit').includes(workerProcess.exit)) {
  workerProcess.on('beforeExit', workerProcess.exit);
}
