import type {FieldValues} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  CHANGED_FIELDS,
  useFieldFormatter,
} from '../../shared/hooks/patients/useFieldFormatter';
import {createStyles, radius, spacing} from '../../styles';
import {AppText} from '../common/AppText';

type Props = {
  values: FieldValues;
  title?: string;
};

/** Shows `values` whole and selectable, so that the user can copy them. */
export function FieldValueList({values, title}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatFieldName, formatFieldValue} = useFieldFormatter();
  const fields = CHANGED_FIELDS.filter(field => field in values);
  if (fields.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      {title !== undefined && <AppText variant="label">{title}</AppText>}
      {fields.map(field => (
        <AppText key={field} variant="caption" selectable>
          {t('sync.fieldValue', {
            field: formatFieldName(field),
            value: formatFieldValue(field, values[field]),
          })}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
