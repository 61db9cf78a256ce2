import Activity from 'lucide-react-native/icons/activity';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {DividedList} from '../../components/common/DividedList';
import {Notice} from '../../components/common/Notice';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {NearbyDeviceRow} from '../../components/devices/NearbyDeviceRow';
import {PairedDeviceRow} from '../../components/devices/PairedDeviceRow';
import {ScanProblemCard} from '../../components/devices/ScanProblemCard';
import type {AppScreenProps} from '../../routes/types';
import {useDevices} from '../../shared/hooks/devices/useDevices';
import {useNearbyDevices} from '../../shared/hooks/devices/useNearbyDevices';
import {usePairDevice} from '../../shared/hooks/devices/usePairDevice';

export function DevicesScreen({
  navigation,
}: AppScreenProps<'Devices'>): ReactElement {
  const {t} = useTranslation();
  const devicesQuery = useDevices();
  const {status, nearbyDevices} = useNearbyDevices();
  const pairDevice = usePairDevice();
  const unpairedDevices = nearbyDevices.filter(
    ({id}) => !devicesQuery.data?.some(device => device.id === id),
  );

  function openTakeReading(): void {
    // Going back keeps the visit from which Take reading was opened.
    if (navigation.getState().routes.at(-2)?.name === 'TakeReading') {
      navigation.goBack();
    } else {
      navigation.navigate('TakeReading', {});
    }
  }

  return (
    <Screen
      title={t('devices.title')}
      footer={
        <Button
          variant="secondary"
          icon={Activity}
          label={t('devices.takeReading')}
          onPress={openTakeReading}
        />
      }>
      <ScanProblemCard status={status} />
      <Card title={t('devices.paired.title')}>
        <QueryView query={devicesQuery}>
          {devices =>
            devices.length === 0 ? (
              <AppText color="textSecondary">
                {t('devices.none.message')}
              </AppText>
            ) : (
              <DividedList>
                {devices.map(device => (
                  <PairedDeviceRow key={device.id} device={device} />
                ))}
              </DividedList>
            )
          }
        </QueryView>
      </Card>
      {(status === 'scanning' || status === 'idle') && (
        <Card title={t('devices.nearby.title')}>
          <Notice
            tone="neutral"
            icon={BluetoothSearching}
            message={t('devices.nearby.searching')}
          />
          {unpairedDevices.map(device => (
            <NearbyDeviceRow
              key={device.id}
              device={device}
              onPair={pairDevice}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
