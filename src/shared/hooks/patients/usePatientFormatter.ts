import {
  getAge,
  getAllergyState,
  type CalendarDate,
  type Patient,
  type Sex,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

interface PatientFormatter {
  /** Returns the age, sex and birth date, as in `67 y · Female · 14 Jul 1959`. */
  formatDemographics(patient: Pick<Patient, 'birth_date' | 'sex'>): string;
  formatNameAndBirthDate(
    patient: Pick<Patient, 'full_name' | 'birth_date'>,
  ): string;
  formatAge(birthDate: CalendarDate): string;
  formatSex(sex: Sex): string;
  formatAllergies(
    patient: Pick<Patient, 'allergies' | 'no_known_allergies'>,
  ): string;
}

export function usePatientFormatter(): PatientFormatter {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  function formatAge(birthDate: CalendarDate): string {
    const {unit, count} = getAge(birthDate, today);
    return t(`patients.age.${unit}`, {count});
  }

  function formatSex(sex: Sex): string {
    return sex === 'unknown'
      ? t('patients.sexUnknown')
      : t(`patients.sex.${sex}`);
  }

  return {
    formatAge,
    formatSex,
    formatNameAndBirthDate: ({full_name, birth_date}) =>
      formatter.formatDetails([full_name, formatter.formatDate(birth_date)]),
    formatDemographics: ({birth_date, sex}) =>
      formatter.formatDetails([
        formatAge(birth_date),
        formatSex(sex),
        formatter.formatDate(birth_date),
      ]),
    formatAllergies: patient =>
      t(`patients.allergies.${getAllergyState(patient)}`, {
        list: formatter.formatList(patient.allergies),
      }),
  };
}
