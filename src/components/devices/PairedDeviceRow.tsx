import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../services/database/repositories/DeviceRepository';
import {useDeviceActions} from '../../shared/hooks/devices/useDeviceActions';
import {useAction} from '../../shared/hooks/useAction';
import {useFormatRecentTime} from '../../shared/hooks/useFormatRecentTime';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {ActionSheet} from '../common/ActionSheet';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {DeviceIcon} from './DeviceIcon';
import {RenameDeviceSheet} from './RenameDeviceSheet';

export function PairedDeviceRow({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {formatDetails} = useFormatter();
  const formatRecentTime = useFormatRecentTime();
  const forget = useAction(useDeviceActions(device).forgetDevice);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListRow
        title={device.name}
        subtitle={formatDetails([
          t(`devices.types.${device.type}`),
          t('devices.paired.lastSeen', {
            time: formatRecentTime(device.last_seen),
          }),
        ])}
        leading={<DeviceIcon type={device.type} />}
        trailing={<Icon icon={EllipsisVertical} color="textSecondary" />}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={device.name}
          onClose={closeSheet}
          actions={[
            {
              label: t('devices.paired.rename'),
              icon: Pencil,
              onPress: () => setOpenSheet('rename'),
            },
            {
              label: t('devices.paired.forget'),
              icon: Unlink,
              isDestructive: true,
              onPress: forget.run,
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <RenameDeviceSheet device={device} onClose={closeSheet} />
      )}
    </>
  );
}
