import type {
  AppointmentStatus,
  EditableField,
  RowByTable,
  Sex,
  WritableTable,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useMeasurementFormatter} from '../measurements/useMeasurementFormatter';
import {usePrescriptionFormatter} from '../prescriptions/usePrescriptionFormatter';
import {useClinicians} from '../schedule/useClinicians';
import {useFormatter} from '../useFormatter';

export type ChangedField = EditableField<WritableTable> | 'deleted';

const FIELD_NAME_KEYS = {
  full_name: 'patients.fields.full_name',
  birth_date: 'patients.fields.birth_date',
  sex: 'patients.fields.sex',
  phone: 'patients.fields.phone',
  record_number: 'patients.fields.record_number',
  allergies: 'patients.fields.allergies',
  no_known_allergies: 'patients.fields.no_known_allergies',
  conditions: 'patients.fields.conditions',
  deleted: 'history.fields.deleted',
  staff_id: 'history.fields.staff_id',
  starts_at: 'history.fields.start',
  ends_at: 'history.fields.end',
  reason: 'history.fields.reason',
  status: 'history.fields.status',
  appointment_id: 'history.fields.appointment_id',
  started_at: 'history.fields.start',
  ended_at: 'history.fields.ended_at',
  complaint: 'visit.fields.complaint',
  notes: 'visit.fields.notes',
  diagnosis: 'visit.fields.diagnosis',
  entered_in_error: 'common.enteredInError',
} as const satisfies Record<ChangedField, string>;

/** Every field that a change can set, in display order. */
export const CHANGED_FIELDS = Object.keys(FIELD_NAME_KEYS) as ChangedField[];

interface FieldFormatter {
  formatFieldName(field: ChangedField): string;
  formatFieldValue(field: ChangedField, value: unknown): string;
  /** Returns a short text that tells `row` apart from the table's other rows. */
  describeRow<Table extends WritableTable>(
    table: Table,
    row: RowByTable[Table],
  ): string;
}

export function useFieldFormatter(): FieldFormatter {
  const {t} = useTranslation();
  const {
    formatDate,
    formatDateTime,
    formatDetails,
    formatList,
    isolateLeftToRight,
    isolateText,
  } = useFormatter();
  const {formatMeasurement} = useMeasurementFormatter();
  const {formatName, formatRegimen} = usePrescriptionFormatter();
  const {getMemberName} = useClinicians();

  function formatText(field: ChangedField, text: string): string {
    switch (field) {
      case 'birth_date':
        return formatDate(text);
      case 'starts_at':
      case 'ends_at':
      case 'started_at':
      case 'ended_at':
        return formatDateTime(text);
      case 'phone':
      case 'record_number':
        return isolateLeftToRight(text);
      case 'sex':
        return t(`patients.sex.${text as Sex}`);
      case 'status':
        return text === 'active' || text === 'ended'
          ? t(`prescriptions.${text}`)
          : t(`schedule.status.${text as AppointmentStatus}`);
      case 'staff_id':
        return getMemberName(text);
      case 'appointment_id':
        return t('history.values.yes');
      default:
        return text;
    }
  }

  function formatFieldValue(field: ChangedField, value: unknown): string {
    if (typeof value === 'boolean') {
      return t(value ? 'history.values.yes' : 'history.values.no');
    }
    const text = Array.isArray(value) ? formatList(value) : String(value ?? '');
    return text === ''
      ? t('history.values.empty')
      : isolateText(formatText(field, text));
  }

  const describers: {
    [Table in WritableTable]: (row: RowByTable[Table]) => string;
  } = {
    patients: row => isolateText(row.full_name),
    appointments: row =>
      t('history.appointmentTime', {time: formatDateTime(row.starts_at)}),
    visits: row =>
      t('history.visitTime', {time: formatDateTime(row.started_at)}),
    prescriptions: row => formatDetails([formatName(row), formatRegimen(row)]),
    attachments: row => isolateText(row.file_name),
    measurements: formatMeasurement,
  };

  return {
    formatFieldValue,
    formatFieldName: field => t(FIELD_NAME_KEYS[field]),
    describeRow: (table, row) => describers[table](row),
  };
}
