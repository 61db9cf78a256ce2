import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {pairDevice, PairingError} from '../../../services/bluetooth/pairDevice';
import type {DeviceIdentity} from '../../../services/bluetooth/profiles';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** Returns a function that pairs a device. Leaving the screen disconnects it. */
export function usePairDevice(): (device: DeviceIdentity) => Promise<void> {
  const {t} = useTranslation();
  const services = useServices();
  const {repositories} = useAccount();
  const {timezone} = useClinic();
  const showToast = useToast();
  const abortController = useRef(new AbortController());

  useFocusEffect(
    useCallback(() => {
      abortController.current = new AbortController();
      return () => abortController.current.abort();
    }, []),
  );

  return async device => {
    const {signal} = abortController.current;
    try {
      await pairDevice({services, repositories, timezone, device, signal});
      showToast(t('devices.nearby.paired', {name: device.name}));
    } catch (error) {
      if (!(error instanceof PairingError)) {
        throw error;
      }
      showToast(t('devices.nearby.failed'), 'danger');
    }
  };
}
