import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {AttachmentItem} from '../../services/database/repositories/AttachmentRepository';
import {useMarkFileInError} from '../../shared/hooks/files/useMarkFileInError';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';

type Props = {
  attachment: AttachmentItem;
  canOpenVisit: boolean;
  onClose: () => void;
};

export function FileActionSheet({
  attachment,
  canOpenVisit,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const name = useFormatter().isolateText(attachment.file_name);
  const navigation = useNavigation<AppNavigation>();
  const markEnteredInError = useMarkFileInError(attachment);

  const actions: SheetAction[] = [];
  if (canOpenVisit) {
    actions.push({
      label: t('common.openVisit'),
      icon: Stethoscope,
      onPress: () =>
        navigation.navigate('Visit', {visitId: attachment.visit_id}),
    });
  }
  if (attachment.file_status === 'upload_failed') {
    actions.push({
      label: t('sync.title'),
      icon: RefreshCw,
      onPress: () => navigation.navigate('SyncStatus'),
    });
  }
  actions.push({
    label: t('common.enteredInError'),
    icon: Ban,
    isDestructive: true,
    onPress: markEnteredInError.run,
  });

  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
