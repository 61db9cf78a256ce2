import {findNotationHints} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PrescriptionFormApi} from '../../shared/hooks/prescriptions/usePrescriptionForm';
import {FormTextField} from '../common/FormTextField';
import {Notice} from '../common/Notice';
import {SuggestionChips} from './SuggestionChips';

const NEXT_FIELDS = {
  drug: 'dose',
  dose: 'frequency',
  frequency: 'duration_days',
} as const;

type Props = {
  form: PrescriptionFormApi;
  name: keyof typeof NEXT_FIELDS;
  suggestions?: string[];
};

/** A free-text field with suggestions and hints about easily misread notation. */
export function PrescriptionTextField({
  form,
  name,
  suggestions = [],
}: Props): ReactElement {
  const {t} = useTranslation();
  const text = useWatch({control: form.control, name});

  function focusNextField(): void {
    form.setFocus(NEXT_FIELDS[name]);
  }

  function selectSuggestion(suggestion: string): void {
    form.setValue(name, suggestion, {shouldDirty: true, shouldValidate: true});
    focusNextField();
  }

  return (
    <>
      <View>
        <FormTextField
          control={form.control}
          name={name}
          label={t(`prescriptions.form.${name}`)}
          // A keyboard would change a drug's name, or "mg" to "Mg".
          autoCorrect={false}
          autoCapitalize={name === 'dose' ? 'none' : 'sentences'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusNextField}
        />
        <SuggestionChips
          suggestions={suggestions}
          onSelect={selectSuggestion}
        />
      </View>
      {findNotationHints(text).map(hint => (
        <Notice
          key={hint}
          tone="warning"
          message={t(`prescriptions.notationHints.${hint}`)}
        />
      ))}
    </>
  );
}
