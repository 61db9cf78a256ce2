import {
  createBirthDateSchema,
  toBirthDateInput,
  type BirthDateInput,
} from '@chartwren/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import type {PatientFormControl} from '../../shared/hooks/patients/usePatientForm';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useToday} from '../../shared/hooks/useToday';
import {spacing} from '../../styles';
import {Field} from '../common/Field';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {IconButton} from '../common/IconButton';
import {PickerSheet} from '../common/PickerSheet';
import {TextField} from '../common/TextField';

const DIGIT_COUNTS = {day: 2, month: 2, year: 4};

/** Keeps the year inside its field at 320 dp. */
const MAX_DIGIT_FONT_SCALE = 1.7;

const ERROR_CODES = [
  'incomplete_date',
  'incomplete_year',
  'invalid_date',
  'future_birth_date',
] as const;

/** Day, month and year fields that advance as they fill, and a date picker. */
export function BirthDateField({
  control,
}: {
  control: PatientFormControl;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {formatDate, formatDetails} = useFormatter();
  const {formatAge} = usePatientFormatter();
  const {field, fieldState} = useController({control, name: 'birth_date'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthInput = useRef<TextInput>(null);
  const yearInput = useRef<TextInput>(null);
  const schema = useMemo(() => createBirthDateSchema(today), [today]);
  const birthDate = schema.safeParse(field.value).data;
  const errorCode = ERROR_CODES.find(
    code => code === fieldState.error?.message,
  );

  function renderPart(
    part: keyof BirthDateInput,
    input: Ref<TextInput>,
    nextInput?: RefObject<TextInput | null>,
  ): ReactElement {
    return (
      <View style={part === 'year' ? styles.year : styles.dayOrMonth}>
        <TextField
          ref={input}
          label={t(`patients.form.${part}`)}
          accessibilityHint={t('patients.fields.birth_date')}
          value={field.value[part]}
          isInvalid={fieldState.invalid}
          inputMode="numeric"
          maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
          maxLength={DIGIT_COUNTS[part]}
          // Selecting in an empty field can land after its first keystroke.
          selectTextOnFocus={field.value[part].length === DIGIT_COUNTS[part]}
          style={styles.input}
          onChangeText={text => {
            field.onChange({...field.value, [part]: text});
            if (text.length === DIGIT_COUNTS[part]) {
              nextInput?.current?.focus();
            }
          }}
        />
      </View>
    );
  }

  return (
    <Field
      label={t('patients.fields.birth_date')}
      hint={
        birthDate &&
        formatDetails([formatDate(birthDate), formatAge(birthDate)])
      }
      error={errorCode && t(`patients.form.birthDateErrors.${errorCode}`)}>
      <View style={styles.parts}>
        <FontScaleLimit>
          {renderPart('day', field.ref, monthInput)}
          {renderPart('month', monthInput, yearInput)}
          {renderPart('year', yearInput)}
        </FontScaleLimit>
        <IconButton
          icon={Calendar}
          color="primary"
          label={t('patients.form.pickBirthDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <PickerSheet
          title={t('patients.fields.birth_date')}
          mode="date"
          value={birthDate ?? today}
          maximumDate={today}
          onChange={date => field.onChange(toBirthDateInput(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  dayOrMonth: {flex: 3},
  year: {flex: 4},
  input: {paddingHorizontal: 0, textAlign: 'center'},
});
