import type {Measurement} from '@chartwren/domain';
import Ban from 'lucide-react-native/icons/ban';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMarkMeasurementInError} from '../../shared/hooks/measurements/useMarkMeasurementInError';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {useFormatRecentTime} from '../../shared/hooks/useFormatRecentTime';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {ActionSheet} from '../common/ActionSheet';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {RangeBadges} from './RangeBadges';

/** A measurement with its time and source. Tapping it offers Entered in error. */
export function MeasurementRow({
  measurement,
}: {
  measurement: Measurement;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDetails} = useFormatter();
  const {formatMeasurement} = useMeasurementFormatter();
  const formatRecentTime = useFormatRecentTime();
  const {data: patient} = usePatient(measurement.patient_id);
  const markEnteredInError = useMarkMeasurementInError(measurement);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = formatMeasurement(measurement);
  const isValid = !measurement.entered_in_error;
  const isFromDevice = measurement.source === 'device';

  return (
    <>
      <ListRow
        title={title}
        subtitle={formatDetails([
          !isValid && t('common.enteredInError'),
          // Unlike mmHg and kg, a concentration's unit does not identify the type.
          measurement.type === 'glucose' && t('measurements.types.glucose'),
          formatRecentTime(measurement.measured_at),
          measurement.device_name ??
            t(
              isFromDevice
                ? 'measurements.device'
                : 'measurements.enteredByHand',
            ),
        ])}
        leading={
          <Icon
            icon={isFromDevice ? Bluetooth : Keyboard}
            color={isValid ? 'accent' : 'textSecondary'}
          />
        }
        trailing={
          isValid &&
          patient && (
            <RangeBadges
              measurement={measurement}
              birthDate={patient.birth_date}
            />
          )
        }
        isStruckThrough={!isValid}
        onPress={isValid ? () => setIsMenuOpen(true) : undefined}
      />
      {isMenuOpen && (
        <ActionSheet
          title={title}
          actions={[
            {
              label: t('common.enteredInError'),
              icon: Ban,
              isDestructive: true,
              onPress: markEnteredInError.run,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
