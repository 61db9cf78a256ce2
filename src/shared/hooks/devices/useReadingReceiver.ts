import {useEffect, useEffectEvent, useState} from 'react';
import {
  addResult,
  type ReadingResult,
} from '../../../services/bluetooth/batchResult';
import type {ScanStatus} from '../../../services/bluetooth/BluetoothScanner';
import {
  ReadingReceiver,
  type ConnectionState,
} from '../../../services/bluetooth/ReadingReceiver';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useIsScreenVisible} from '../useIsScreenVisible';
import {useServices} from '../useServices';
import {useDevices} from './useDevices';

export type ConnectionStates = Partial<Record<string, ConnectionState>>;

interface ReadingReceiverState {
  status: ScanStatus;
  /** By device id. */
  connectionStates: ConnectionStates;
  /** Newest first. */
  results: ReadingResult[];
  removeResult(readingId: string): void;
}

/** Receives readings from the paired devices while the screen is visible. */
export function useReadingReceiver(
  visitId: string | undefined,
): ReadingReceiverState {
  const services = useServices();
  const {repositories} = useAccount();
  const {timezone} = useClinic();
  const isVisible = useIsScreenVisible();
  const {data: pairedDevices = []} = useDevices();
  const getPairedDevices = useEffectEvent(() => pairedDevices);
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [connectionStates, setConnectionStates] = useState<ConnectionStates>(
    {},
  );
  const [results, setResults] = useState<ReadingResult[]>([]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const receiver = new ReadingReceiver({
      services,
      repositories,
      timezone,
      visitId,
      getPairedDevices: () => getPairedDevices(),
      onStatusChange: setStatus,
      onConnectionChange: (deviceId, state) =>
        setConnectionStates(previous => ({...previous, [deviceId]: state})),
      onResult: result => setResults(previous => addResult(previous, result)),
    });
    receiver.start();
    return () => receiver.stop();
  }, [isVisible, services, repositories, timezone, visitId]);

  function removeResult(readingId: string): void {
    setResults(previous =>
      previous.filter(result => result.readingId !== readingId),
    );
  }

  return {status, connectionStates, results, removeResult};
}
