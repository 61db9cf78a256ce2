import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScanStatus} from '../../services/bluetooth/BluetoothScanner';
import type {SettingsPage} from '../../services/interfaces';
import {useAction} from '../../shared/hooks/useAction';
import {useServices} from '../../shared/hooks/useServices';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';

const SETTINGS_PAGES = {
  permission_denied: 'application',
  powered_off: 'bluetooth',
  location_disabled: 'location',
  scan_failed: null,
  unsupported: null,
} as const;

/** Explains why the phone cannot scan. Renders nothing if it can. */
export function ScanProblemCard({
  status,
}: {
  status: ScanStatus;
}): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const openSettings = useAction((page: SettingsPage) =>
    permissions.openSettings(page),
  );
  if (status === 'idle' || status === 'scanning') {
    return null;
  }
  const page = SETTINGS_PAGES[status];
  return (
    <Card>
      <EmptyState
        icon={BluetoothOff}
        tone="warning"
        title={t(`devices.problems.${status}.title`)}
        message={t(`devices.problems.${status}.message`)}>
        {page && (
          <Button
            label={t('common.openSettings')}
            onPress={() => openSettings.run(page)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
