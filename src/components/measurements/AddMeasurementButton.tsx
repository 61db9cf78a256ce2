import type {MeasurementType} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';
import {Button} from '../common/Button';
import {MeasurementSheet} from './MeasurementSheet';

type Props = {
  patientId: string;
  variant: 'primary' | 'link';
  initialType?: MeasurementType;
};

/** Offers a device reading or manual entry for a patient, outside a visit. */
export function AddMeasurementButton({
  patientId,
  variant,
  initialType,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: SheetAction[] = [
    {
      label: t('devices.takeReading'),
      icon: Activity,
      onPress: () => navigation.navigate('TakeReading', {patientId}),
    },
    {
      label: t('devices.enterByHand'),
      icon: Keyboard,
      onPress: () => setOpenSheet('form'),
    },
  ];

  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={t('measurements.add')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('measurements.add')}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'form' && (
        <MeasurementSheet
          patientId={patientId}
          initialType={initialType}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
