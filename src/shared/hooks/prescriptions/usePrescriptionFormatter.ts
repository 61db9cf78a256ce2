import {
  getCourseEndDate,
  isPrescriptionActive,
  type Prescription,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

export interface PrescriptionFormatter {
  /** "Metformin 500 mg" */
  formatName(prescription: Prescription): string;
  /** "Twice daily · 30 days" */
  formatRegimen(prescription: Prescription): string;
  /** "Twice daily · until 6 Feb" while active, and otherwise the start date. */
  formatCourse(prescription: Prescription): string;
}

export function usePrescriptionFormatter(): PrescriptionFormatter {
  const {t} = useTranslation();
  const {formatDate, formatDetails, isolateText} = useFormatter();
  const today = useToday();

  function formatDuration({duration_days: count}: Prescription): string {
    return count === null
      ? t('prescriptions.ongoing')
      : t('prescriptions.dayCount', {count});
  }

  function formatEnd(prescription: Prescription): string {
    const endDate = getCourseEndDate(prescription);
    if (endDate === null) {
      return t('prescriptions.ongoing');
    }
    const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
    const date = formatDate(endDate, isThisYear ? 'dayMonth' : 'date');
    return t('prescriptions.until', {date});
  }

  function formatCourse(prescription: Prescription): string {
    const {frequency, start_date} = prescription;
    if (isPrescriptionActive(prescription, today)) {
      return formatDetails([frequency, formatEnd(prescription)]);
    }
    return formatDetails([
      frequency,
      prescription.duration_days !== null && formatDuration(prescription),
      t('prescriptions.startedOn', {date: formatDate(start_date)}),
    ]);
  }

  return {
    formatName: ({drug, dose}) => isolateText(`${drug} ${isolateText(dose)}`),
    formatRegimen: prescription =>
      formatDetails([prescription.frequency, formatDuration(prescription)]),
    formatCourse,
  };
}
