import {useEffect, useState} from 'react';
import {
  BluetoothScanner,
  type ScanStatus,
} from '../../../services/bluetooth/BluetoothScanner';
import {
  addNearbyDevice,
  type NearbyDevice,
} from '../../../services/bluetooth/nearbyDevices';
import {useIsScreenVisible} from '../useIsScreenVisible';
import {useServices} from '../useServices';

/** Scans while the screen is visible, and returns every supported device seen. */
export function useNearbyDevices(): {
  status: ScanStatus;
  nearbyDevices: NearbyDevice[];
} {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [nearbyDevices, setNearbyDevices] = useState<NearbyDevice[]>([]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const scanner = new BluetoothScanner(services, {
      onStatusChange: setStatus,
      onAdvertisement: advertisement =>
        setNearbyDevices(previous => addNearbyDevice(previous, advertisement)),
    });
    scanner.start();
    return () => scanner.stop();
  }, [isVisible, services]);

  return {status, nearbyDevices};
}
