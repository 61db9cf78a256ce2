import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {VisitTextEditor} from '../../services/visits/VisitTextEditor';
import {useAction} from '../../shared/hooks/useAction';
import {useConfirm} from '../../shared/hooks/useConfirm';
import {useSaveStatus} from '../../shared/hooks/visit/useSaveStatus';

type Props = {editor: VisitTextEditor};

/**
 * Holds the screen open until its text is saved, and asks if that fails. It is
 * a component so that a change of save status does not render the screen.
 */
export function UnsavedTextGuard({editor}: Props): null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function confirmLoss(): Promise<boolean> {
    return confirm({
      title: t('visit.unsaved.title'),
      message: t('visit.unsaved.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardPrompt.keepEditing'),
      isDestructive: true,
    });
  }

  const saveAndLeave = useAction(async (leaveScreen: () => void) => {
    if ((await editor.save()) || (await confirmLoss())) {
      leaveScreen();
    }
  });

  usePreventRemove(useSaveStatus(editor) !== 'saved', ({data}) =>
    saveAndLeave.run(() => navigation.dispatch(data.action)),
  );
  return null;
}
