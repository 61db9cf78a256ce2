import {SECOND_MS} from '@chartwren/domain';
import type {BatchCollector} from './BatchCollector';
import type {DeviceLink} from './DeviceLink';
import {
  decodeGlucoseContext,
  findAnnouncedContext,
} from './packets/glucoseContext';
import {
  getMeasurementAddress,
  GLUCOSE_CONTEXT_ADDRESS,
  RECORD_ACCESS_ADDRESS,
} from './profiles';

const REPORT_LAST_RECORD = Uint8Array.of(0x01, 0x06);
const RESULT_OPCODE = 0x06;
const RESULT_TIMEOUT_MS = 10 * SECOND_MS;

export const RECORD_REQUEST_INTERVAL_MS = 5 * SECOND_MS;

/** Requests a glucose meter's last record repeatedly until `link` closes. */
export async function pollGlucoseMeter(
  link: DeviceLink,
  collector: BatchCollector,
): Promise<void> {
  // Only the context tells a ketone result from a glucose one.
  const packetsAwaitingContext = new Map<number, Uint8Array>();
  const hasContext =
    link.findCharacteristic(GLUCOSE_CONTEXT_ADDRESS) !== undefined;
  let resolveResult: (() => void) | undefined;

  function handleMeasurement(bytes: Uint8Array): void {
    const sequenceNumber = hasContext ? findAnnouncedContext(bytes) : null;
    if (sequenceNumber === null) {
      collector.addPacket(bytes);
    } else {
      packetsAwaitingContext.set(sequenceNumber, bytes);
    }
  }

  function handleContext(bytes: Uint8Array): void {
    const context = decodeGlucoseContext(bytes);
    const packet =
      context && packetsAwaitingContext.get(context.sequenceNumber);
    if (packet) {
      collector.addPacket(packet, context.isKetone);
    }
  }

  function handleResponse([opcode]: Uint8Array): void {
    if (opcode === RESULT_OPCODE) {
      // The next request fetches again a record whose context did not arrive.
      packetsAwaitingContext.clear();
      collector.endBatch();
      resolveResult?.();
    }
  }

  link.monitor(getMeasurementAddress('glucose'), handleMeasurement);
  if (hasContext) {
    link.monitor(GLUCOSE_CONTEXT_ADDRESS, handleContext);
  }
  link.monitor(RECORD_ACCESS_ADDRESS, handleResponse);

  while (link.isOpen) {
    const result = new Promise<void>(resolve => {
      resolveResult = resolve;
    });
    try {
      await link.write(RECORD_ACCESS_ADDRESS, REPORT_LAST_RECORD);
      await link.wait(RESULT_TIMEOUT_MS, result);
    } catch {
      // A meter refuses the request until the subscriptions are active.
    }
    await link.wait(RECORD_REQUEST_INTERVAL_MS);
  }
}
