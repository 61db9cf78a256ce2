import type {Patient} from '@chartwren/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useKeyboardMetrics} from '../../shared/hooks/useKeyboardMetrics';
import {AppText} from '../common/AppText';
import {Screen} from '../common/Screen';
import {PatientBanner} from './PatientBanner';

/** Fits the title, the banner, a few lines of a field and the footer. */
const MIN_HEIGHT_WITH_BANNER = 440;

type Props = Omit<ComponentProps<typeof Screen>, 'header'> & {patient: Patient};

/**
 * A Screen with the patient banner. If the keyboard leaves no room to type, the
 * patient's name replaces the title and the banner until the keyboard closes.
 */
export function PatientBannerScreen({
  patient,
  title,
  ...screenProps
}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  const keyboard = useKeyboardMetrics();
  const hasBanner =
    !keyboard || keyboard.screenY >= MIN_HEIGHT_WITH_BANNER * fontScale;
  const patientName = (
    <AppText role="heading" variant="heading" numberOfLines={1}>
      {patient.full_name}
    </AppText>
  );

  return (
    <Screen
      {...screenProps}
      title={hasBanner ? title : patientName}
      header={hasBanner && <PatientBanner patient={patient} />}
    />
  );
}
