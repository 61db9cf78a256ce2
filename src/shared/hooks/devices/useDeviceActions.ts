import {useTranslation} from 'react-i18next';
import type {Device} from '../../../services/database/repositories/DeviceRepository';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';

interface DeviceActions {
  renameDevice(name: string): Promise<void>;
  /** Asks for confirmation first. */
  forgetDevice(): Promise<void>;
}

export function useDeviceActions(device: Device): DeviceActions {
  const {t} = useTranslation();
  const {devices} = useAccount().repositories;
  const confirm = useConfirm();

  async function forgetDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.paired.forgetTitle', {name: device.name}),
      message: t('devices.paired.forgetMessage'),
      confirmLabel: t('devices.paired.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await devices.delete(device.id);
    }
  }

  return {forgetDevice, renameDevice: name => devices.rename(device.id, name)};
}
