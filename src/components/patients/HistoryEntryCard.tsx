import {
  isFilledValue,
  isRowCreation,
  type HistoryEntry,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useChangedRow} from '../../shared/hooks/patients/useChangedRow';
import {
  CHANGED_FIELDS,
  useFieldFormatter,
  type ChangedField,
} from '../../shared/hooks/patients/useFieldFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {Notice} from '../common/Notice';

/** A new row's title and description already cover these. */
const DESCRIBED_FIELDS: ChangedField[] = [
  'full_name',
  'starts_at',
  'started_at',
  'appointment_id',
  'status',
];

function listShownFields(entry: HistoryEntry): ChangedField[] {
  const {new_values, lost_values} = entry;
  return CHANGED_FIELDS.filter(field =>
    isRowCreation(entry)
      ? isFilledValue(new_values[field]) && !DESCRIBED_FIELDS.includes(field)
      : field in new_values || field in lost_values,
  );
}

/** Who changed what and when, with each replaced or lost value. */
export function HistoryEntryCard({entry}: {entry: HistoryEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatDetails, isolateText} = useFormatter();
  const {describeRow, formatFieldName, formatFieldValue} = useFieldFormatter();
  const row = useChangedRow(entry);
  const {table, new_values, replaced_values, lost_values} = entry;
  const fields = listShownFields(entry);

  /** A member whose phone resent a row after a server restore is not its author. */
  function formatSource(): string {
    if (entry.staff_name === null) {
      return t('history.imported');
    }
    return entry.op === 'restore'
      ? t('history.recovered', {name: isolateText(entry.staff_name)})
      : entry.staff_name;
  }

  function renderField(field: ChangedField): ReactElement {
    return (
      <View key={field}>
        <AppText variant="label" color="textSecondary">
          {formatFieldName(field)}
        </AppText>
        {field in new_values && (
          <AppText selectable>
            {formatFieldValue(field, new_values[field])}
          </AppText>
        )}
        {isFilledValue(replaced_values[field]) && (
          <AppText selectable variant="caption" color="textSecondary">
            {t('history.replacedValue', {
              value: formatFieldValue(field, replaced_values[field]),
            })}
          </AppText>
        )}
        {field in lost_values && (
          <Notice
            tone="warning"
            title={t('history.lostValue')}
            message={formatFieldValue(field, lost_values[field])}
          />
        )}
      </View>
    );
  }

  return (
    <Card>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {formatDetails([formatSource(), formatDateTime(entry.updated_at)])}
        </AppText>
        <AppText variant="heading">
          {t(`history.${isRowCreation(entry) ? 'insert' : 'update'}.${table}`)}
        </AppText>
        {row && <AppText>{describeRow(table, row)}</AppText>}
      </View>
      {fields.length > 0 && <Divider />}
      {fields.map(renderField)}
      {entry.restored_patient && (
        <Notice message={t('history.restoredPatient')} />
      )}
    </Card>
  );
}
