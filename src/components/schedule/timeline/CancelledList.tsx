import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {AppointmentBlock} from './AppointmentBlock';
import {GUTTER_WIDTH} from './metrics';

type Props = {appointments: AppointmentWithPatient[]};

export function CancelledList({appointments}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (appointments.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('schedule.today.cancelledTitle')}
      </AppText>
      {appointments.map(appointment => (
        <AppointmentBlock key={appointment.id} appointment={appointment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, marginStart: GUTTER_WIDTH, marginEnd: spacing.md},
});
