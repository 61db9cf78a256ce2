import type {Measurement} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useMeasurementFormatter} from './useMeasurementFormatter';

/** Marks `measurement` as entered in error after a confirmation. */
export function useMarkMeasurementInError(
  measurement: Measurement,
): Action<[]> {
  const {t} = useTranslation();
  const {measurements} = useAccount().repositories;
  const {formatMeasurement} = useMeasurementFormatter();
  const confirm = useConfirm();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('measurements.enteredInError.title', {
        measurement: formatMeasurement(measurement),
      }),
      message: t('measurements.enteredInError.message'),
      confirmLabel: t('measurements.enteredInError.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await measurements.markEnteredInError(measurement.id);
    }
  });
}
