import UserPlus from 'lucide-react-native/icons/user-plus';
import {useRef, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Screen} from '../common/Screen';
import {PatientSearchList} from './PatientSearchList';

type Props = Pick<ComponentProps<typeof PatientSearchList>, 'onSelect'> & {
  title: string;
  /** `initialName` is the searched name, if any. */
  onNewPatient: (initialName: string) => void;
};

export function PatientSearchScreen({
  title,
  onSelect,
  onNewPatient,
}: Props): ReactElement {
  const {t} = useTranslation();
  const searchedName = useRef('');

  function storeSearchedName(searchText: string): void {
    searchedName.current = /\p{Nd}/u.test(searchText) ? '' : searchText.trim();
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <Button
          icon={UserPlus}
          label={t('patients.newPatient')}
          onPress={() => onNewPatient(searchedName.current)}
        />
      }>
      <PatientSearchList
        autoFocus
        onSelect={onSelect}
        onChangeSearchText={storeSearchedName}
      />
    </Screen>
  );
}
