import {SECOND_MS} from '@chartwren/domain';
import type {BatchCollector} from './BatchCollector';
import type {DeviceLink} from './DeviceLink';
import {
  decodeGlucoseContext,
  findAnnouncedContext,
  type GlucoseContext,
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
  // Only the context tells a ketone result from a glucose one. Either packet can
  // arrive first, because Android delivers each characteristic on its own thread.
  const packetsAwaitingContext = new Map<number, Uint8Array>();
  const contextsAwaitingPacket = new Map<number, GlucoseContext>();
  const hasContext =
    link.findCharacteristic(GLUCOSE_CONTEXT_ADDRESS) !== undefined;
  let resolveResult: (() => void) | undefined;

  function addRecordIfComplete(sequenceNumber: number): void {
    const packet = packetsAwaitingContext.get(sequenceNumber);
    const context = contextsAwaitingPacket.get(sequenceNumber);
    if (packet && context) {
      packetsAwaitingContext.delete(sequenceNumber);
      contextsAwaitingPacket.delete(sequenceNumber);
      collector.addPacket(packet, context.isKetone);
    }
  }

  function handleMeasurement(bytes: Uint8Array): void {
    const sequenceNumber = hasContext ? findAnnouncedContext(bytes) : null;
    if (sequenceNumber === null) {
      collector.addPacket(bytes);
    } else {
      packetsAwaitingContext.set(sequenceNumber, bytes);
      addRecordIfComplete(sequenceNumber);
    }
  }

  function handleContext(bytes: Uint8Array): void {
    const context = decodeGlucoseContext(bytes);
    if (context) {
      contextsAwaitingPacket.set(context.sequenceNumber, context);
      addRecordIfComplete(context.sequenceNumber);
    }
  }

  function handleResponse([opcode]: Uint8Array): void {
    if (opcode === RESULT_OPCODE) {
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
