import {
  getCourseEndDate,
  isPrescriptionActive,
  type Prescription,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

interface PrescriptionFormatter {
  /** "Metformin 500 mg" */
  formatName(prescription: Prescription): string;
  /** "Twice daily · 30 days" */
  formatRegimen(prescription: Prescription): string;
  /** "Twice daily · until 6 Feb" while active, then "8 Jan 2027 · Twice daily · 30 days". */
  formatCourse(prescription: Prescription): string;
}

export function usePrescriptionFormatter(): PrescriptionFormatter {
  const {t} = useTranslation();
  const {formatDate, formatDetails, isolateText} = useFormatter();
  const today = useToday();

  function formatDuration(prescription: Prescription): string | null {
    if (prescription.duration_days !== null) {
      return t('prescriptions.dayCount', {count: prescription.duration_days});
    }
    return isPrescriptionActive(prescription, today)
      ? t('prescriptions.ongoing')
      : null;
  }

  function formatRegimen(prescription: Prescription): string {
    return formatDetails([
      prescription.frequency,
      formatDuration(prescription),
    ]);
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
      formatDate(start_date),
      frequency,
      formatDuration(prescription),
    ]);
  }

  return {
    formatName: ({drug, dose}) => isolateText(`${drug} ${isolateText(dose)}`),
    formatRegimen,
    formatCourse,
  };
}
