import {appendLine, type VisitTextField} from '@chartwren/domain';
import {useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VisitTextEditor} from '../../services/visits/VisitTextEditor';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useReplacedTexts} from '../../shared/hooks/visit/useReplacedTexts';
import {AppText} from '../common/AppText';
import {Field} from '../common/Field';
import {TextField} from '../common/TextField';
import {ReplacedTextNotice} from './ReplacedTextNotice';
import {SaveFailureNotice} from './SaveFailureNotice';

type Props = {
  editor: VisitTextEditor;
  field: VisitTextField;
  isEnteredInError: boolean;
};

/** One autosaved field, with its failed save and its replaced texts. */
export function VisitTextInput({
  editor,
  field,
  isEnteredInError,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isolateText} = useFormatter();
  const label = t(`visit.fields.${field}`);
  const draft = useSyncExternalStore(editor.subscribe, () =>
    editor.getDraft(field),
  );
  // A field that is in use still shows the text that a sync replaced.
  const replacedTexts = useReplacedTexts(editor.visitId).data?.filter(
    replaced =>
      replaced.field === field &&
      !draft.baseText.includes(replaced.text) &&
      !draft.text.includes(replaced.text),
  );

  function appendText(text: string): Promise<boolean> {
    editor.setText(field, appendLine(draft.text, text));
    return editor.save();
  }

  return (
    <>
      {isEnteredInError ? (
        <Field label={label}>
          <AppText
            selectable
            color="textSecondary"
            isStruckThrough={draft.text !== ''}>
            {draft.text === '' ? t('visit.noText') : isolateText(draft.text)}
          </AppText>
        </Field>
      ) : (
        <TextField
          label={label}
          value={draft.text}
          hint={
            draft.isOutdated
              ? t('visit.replacedText.changedElsewhere')
              : undefined
          }
          multiline
          // The field grows instead, so that the screen scrolls to the cursor.
          scrollEnabled={false}
          style={field === 'notes' && styles.notes}
          onChangeText={text => editor.setText(field, text)}
          onFocus={() => editor.focusField(field)}
          onBlur={() => editor.blurField(field)}
        />
      )}
      {draft.error !== null && (
        <SaveFailureNotice error={draft.error} onRetry={() => editor.save()} />
      )}
      {replacedTexts?.map(replaced => (
        <ReplacedTextNotice
          key={replaced.id}
          replacedText={replaced}
          onAppend={() => appendText(replaced.text)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notes: {minHeight: 96},
});
