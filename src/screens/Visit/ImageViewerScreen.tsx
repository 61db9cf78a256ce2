import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {ImageViewer} from '../../components/files/ImageViewer';
import type {AppScreenProps} from '../../routes/types';
import {useAttachment} from '../../shared/hooks/files/useAttachments';

export function ImageViewerScreen({
  route,
}: AppScreenProps<'ImageViewer'>): ReactElement {
  const {t} = useTranslation();
  const query = useAttachment(route.params.attachmentId);
  if (query.data) {
    return <ImageViewer key={query.data.id} attachment={query.data} />;
  }
  return (
    <Screen title={t('files.image.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon={ImageOff} title={t('files.openErrors.title')} />
        )}
      </QueryView>
    </Screen>
  );
}
