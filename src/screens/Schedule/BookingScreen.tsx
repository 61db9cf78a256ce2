import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {BookingForm} from '../../components/schedule/form/BookingForm';
import type {AppScreenProps} from '../../routes/types';
import {useBookingDefaults} from '../../shared/hooks/schedule/useBookingDefaults';
import {useToday} from '../../shared/hooks/useToday';

export function BookingScreen({
  route,
}: AppScreenProps<'Booking'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const defaultsQuery = useBookingDefaults(route.params);
  if (!defaultsQuery.data) {
    return (
      <Screen title={t('schedule.booking.title')}>
        <QueryView query={defaultsQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <BookingForm
      initialDetails={defaultsQuery.data}
      patientId={route.params.patientId}
      hasWalkInButton={route.params.date === today}
    />
  );
}
