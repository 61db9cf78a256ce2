import type {Attachment} from '@chartwren/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSystemViewer} from '../../shared/hooks/files/useSystemViewer';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {IconButton} from '../common/IconButton';
import {Screen} from '../common/Screen';
import {AttachmentImage} from './AttachmentImage';

type Props = {attachment: Attachment};

export function ImageViewer({attachment}: Props): ReactElement {
  const {t} = useTranslation();
  const {isolateText} = useFormatter();
  const {formatNameAndBirthDate} = usePatientFormatter();
  const {data: patient} = usePatient(attachment.patient_id);
  const systemViewer = useSystemViewer(attachment);
  const isInError = attachment.entered_in_error;

  return (
    <Screen
      isScrollable={false}
      title={
        <>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            isStruckThrough={isInError}>
            {isolateText(attachment.file_name)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {patient && formatNameAndBirthDate(patient)}
          </AppText>
        </>
      }
      actions={
        <IconButton
          icon={ExternalLink}
          isDirectional
          label={t('files.openExternally')}
          onPress={systemViewer.run}
        />
      }
      header={
        isInError && <Badge tone="danger" label={t('common.enteredInError')} />
      }>
      <AttachmentImage
        attachment={attachment}
        onOpenExternally={systemViewer.run}
      />
    </Screen>
  );
}
