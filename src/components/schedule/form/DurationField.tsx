import {
  MAX_APPOINTMENT_MINUTES,
  MIN_APPOINTMENT_MINUTES,
} from '@chartwren/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AppointmentFormControl} from '../../../shared/hooks/schedule/useAppointmentForm';
import {ChipGroup} from '../../common/ChipGroup';
import {TextField} from '../../common/TextField';

const PRESET_MINUTES = ['15', '30', '45'];
const CUSTOM_OPTION = 'custom';

type Props = {control: AppointmentFormControl};

export function DurationField({control}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'minutes'});
  const [isCustom, setIsCustom] = useState(
    !PRESET_MINUTES.includes(field.value),
  );

  const options = [
    ...PRESET_MINUTES.map(minutes => ({
      value: minutes,
      label: t('common.duration.minutes', {minutes}),
    })),
    {value: CUSTOM_OPTION, label: t('schedule.form.otherLength')},
  ];
  const errorCode = fieldState.error?.message;
  const rangeMessage = t('schedule.form.invalidDuration', {
    min: MIN_APPOINTMENT_MINUTES,
    max: MAX_APPOINTMENT_MINUTES,
  });

  function selectOption(option: string): void {
    setIsCustom(option === CUSTOM_OPTION);
    if (option !== CUSTOM_OPTION) {
      field.onChange(option);
    }
  }

  return (
    <>
      <ChipGroup
        label={t('schedule.form.length')}
        options={options}
        value={isCustom ? CUSTOM_OPTION : field.value}
        onChange={selectOption}
      />
      {isCustom && (
        <TextField
          ref={field.ref}
          label={t('schedule.form.minutes')}
          inputMode="numeric"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          error={errorCode === 'invalid_duration' ? rangeMessage : errorCode}
        />
      )}
    </>
  );
}
