import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DownloadStatus} from '../../shared/hooks/sync/useDownloadStatus';
import {useProgressText} from '../../shared/hooks/sync/useProgressText';
import {Notice} from '../common/Notice';

type Props = {
  subject: 'day' | 'chart';
  status: DownloadStatus;
};

/** Says that a day or a chart is not on the phone. Renders nothing if it is. */
export function DownloadNotice({subject, status}: Props): ReactElement | null {
  const {t} = useTranslation();
  const progressText = useProgressText();

  if (status === 'downloading') {
    const downloadingText = t(`sync.download.${subject}.downloading`);
    return (
      <Notice
        icon={CloudDownload}
        title={progressText ? downloadingText : undefined}
        message={progressText ?? downloadingText}
      />
    );
  }
  if (status === 'not_downloaded') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t(`sync.download.${subject}.missingTitle`)}
        message={t(`sync.download.${subject}.missingMessage`)}
      />
    );
  }
  return null;
}
