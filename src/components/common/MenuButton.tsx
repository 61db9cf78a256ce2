import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from './ActionSheet';
import {IconButton} from './IconButton';

type Props = {title: string; actions: SheetAction[]};

/** A screen header's "More actions" button, with the menu that it opens. */
export function MenuButton({title, actions}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
