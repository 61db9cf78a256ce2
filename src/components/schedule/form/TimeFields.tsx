import {appointmentFormSchema, fromAppointmentForm} from '@chartwren/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClinic} from '../../../shared/hooks/account/useClinic';
import type {AppointmentFormControl} from '../../../shared/hooks/schedule/useAppointmentForm';
import {useFormatDay} from '../../../shared/hooks/schedule/useFormatDay';
import {spacing} from '../../../styles';
import {PickerField} from '../../common/PickerField';
import {SelectField} from '../../common/SelectField';
import {CalendarSheet} from '../calendar/CalendarSheet';
import {AvailabilityNotice} from './AvailabilityNotice';
import {DurationField} from './DurationField';

type Props = {
  control: AppointmentFormControl;
  patientId: string;
  /** The appointment that is being moved, which cannot overlap itself. */
  appointmentId?: string;
};

/** An appointment's date, time and length, and whether that time is free. */
export function TimeFields({
  control,
  patientId,
  appointmentId,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useClinic();
  const formatDay = useFormatDay();
  const date = useController({control, name: 'date'});
  const time = useController({control, name: 'time'});
  const {data: validValues} = appointmentFormSchema.safeParse(
    useWatch({control}),
  );
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.date}>
          <SelectField
            label={t('schedule.form.date')}
            text={formatDay(date.field.value)}
            icon={Calendar}
            error={date.fieldState.error?.message}
            onPress={() => setIsCalendarOpen(true)}
          />
        </View>
        <View style={styles.time}>
          <PickerField
            mode="time"
            label={t('schedule.form.time')}
            value={time.field.value}
            onChange={time.field.onChange}
            error={time.fieldState.error?.message}
          />
        </View>
      </View>
      <DurationField control={control} />
      {validValues && (
        <AvailabilityNotice
          proposed={{
            ...fromAppointmentForm(validValues, timezone),
            id: appointmentId,
            patient_id: patientId,
          }}
          onChangeTime={time.field.onChange}
        />
      )}
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date.field.value}
          onSelect={date.field.onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  date: {flexGrow: 3, maxWidth: '100%'},
  time: {flexGrow: 1},
});
