import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DatePickerProps} from '../../services/interfaces';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/hooks/useServices';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

export type PickerProps = Omit<
  DatePickerProps,
  'language' | 'accessibilityLabel'
>;

type Props = PickerProps & {
  title: string;
  onClose: () => void;
};

/** The system's date or time picker in a sheet. Done calls `onChange`. */
export function PickerSheet({
  title,
  value,
  onChange,
  onClose,
  ...pickerProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const language = useLanguage();
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue(): void {
    onChange(draftValue);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}>
      <View style={styles.picker}>
        <DatePicker
          {...pickerProps}
          value={draftValue}
          onChange={setDraftValue}
          language={language}
          accessibilityLabel={title}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
});
