import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {identifyModel} from '../../services/bluetooth/deviceModel';
import type {NearbyDevice} from '../../services/bluetooth/nearbyDevices';
import type {DeviceIdentity} from '../../services/bluetooth/profiles';
import {useAction} from '../../shared/hooks/useAction';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {DeviceIcon} from './DeviceIcon';

type Props = {
  device: NearbyDevice;
  onPair: (device: DeviceIdentity) => Promise<void>;
};

export function NearbyDeviceRow({device, onPair}: Props): ReactElement {
  const {t} = useTranslation();
  const typeName = t(`devices.types.${device.type}`);
  const name = device.advertised_name ?? typeName;
  const pair = useAction(() => onPair({...device, name}));
  const isSupported = identifyModel(device.advertised_name) !== 'renpho';
  return (
    <>
      <ListRow
        title={name}
        subtitle={typeName}
        leading={<DeviceIcon type={device.type} />}
        trailing={
          isSupported ? (
            <Button
              variant="secondary"
              label={t('devices.nearby.pair')}
              accessibilityLabel={t('devices.nearby.pairDevice', {name})}
              isLoading={pair.isRunning}
              onPress={pair.run}
            />
          ) : (
            <Badge label={t('devices.nearby.notSupported')} />
          )
        }
      />
      {pair.isRunning && <Notice message={t('devices.nearby.pairing')} />}
    </>
  );
}
