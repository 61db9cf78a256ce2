import {
  appendDraft,
  MAX_SHORT_TEXT_LENGTH,
  type ListField,
} from '@chartwren/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PatientFormControl} from '../../shared/hooks/patients/usePatientForm';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {TextField} from '../common/TextField';

type Props = {control: PatientFormControl; name: ListField; label: string};

/** Edits a patient's allergies or conditions, one entry at a time. */
export function TextListField({control, name, label}: Props): ReactElement {
  const {isolateText} = useFormatter();
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const {items, draft} = field.value;

  function addDraft(): void {
    field.onChange({items: appendDraft(field.value), draft: ''});
  }

  function removeItem(removedItem: string): void {
    field.onChange({items: items.filter(item => item !== removedItem), draft});
  }

  return (
    <View>
      {items.map(item => (
        <ListRow
          key={item}
          title={isolateText(item)}
          trailing={
            <IconButton
              icon={X}
              size="md"
              color="textSecondary"
              label={t('common.removeItem', {item})}
              onPress={() => removeItem(item)}
            />
          }
        />
      ))}
      <TextField
        ref={field.ref}
        label={label}
        value={draft}
        error={fieldState.error?.message}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={text => field.onChange({items, draft: text})}
        onSubmitEditing={addDraft}
      />
      {draft.trim() !== '' && (
        <Button
          variant="link"
          icon={Plus}
          label={t('patients.form.addAnother')}
          onPress={addDraft}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start'},
});
