import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../services/database/repositories/DeviceRepository';
import type {ConnectionStates} from '../../shared/hooks/devices/useReadingReceiver';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {DividedList} from '../common/DividedList';
import {EmptyState} from '../common/EmptyState';
import {ListRow} from '../common/ListRow';
import {DeviceIcon} from './DeviceIcon';

const STATE_TONES = {
  waiting: 'neutral',
  connecting: 'primary',
  connected: 'success',
} as const;

type Props = {
  devices: Device[];
  connectionStates: ConnectionStates;
  /** True while the phone scans and no reading is shown. */
  isAwaitingReading: boolean;
  onManage: () => void;
};

/** The paired devices and their connection states on Take reading. */
export function DeviceConnections({
  devices,
  connectionStates,
  isAwaitingReading,
  onManage,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (devices.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Bluetooth}
          title={t('devices.none.title')}
          message={t('devices.none.message')}>
          <Button label={t('devices.none.action')} onPress={onManage} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      {isAwaitingReading && (
        <Card>
          <EmptyState
            icon={BluetoothSearching}
            title={t('devices.ready.title')}
            message={t('devices.ready.message')}
          />
        </Card>
      )}
      <Card
        title={t('devices.title')}
        action={
          <Button
            variant="link"
            label={t('devices.manage')}
            onPress={onManage}
          />
        }>
        <DividedList>
          {devices.map(({id, name, type}) => {
            const state = connectionStates[id] ?? 'waiting';
            return (
              <ListRow
                key={id}
                title={name}
                subtitle={t(`devices.types.${type}`)}
                leading={<DeviceIcon type={type} />}
                trailing={
                  <Badge
                    tone={STATE_TONES[state]}
                    label={t(`devices.connection.${state}`)}
                  />
                }
              />
            );
          })}
        </DividedList>
      </Card>
    </>
  );
}
