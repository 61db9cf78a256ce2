import type {Attachment} from '@chartwren/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useImageUri} from '../../shared/hooks/files/useImageUri';
import {useOpenErrorMessage} from '../../shared/hooks/files/useOpenErrorMessage';
import {spacing} from '../../styles';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import {TransferProgressBar} from './TransferProgressBar';
import {ZoomableImage} from './ZoomableImage';

type Props = {attachment: Attachment; onOpenExternally: () => void};

/** Loads and draws an image. One that the phone cannot draw opens externally. */
export function AttachmentImage({
  attachment,
  onOpenExternally,
}: Props): ReactElement {
  const {t} = useTranslation();
  const query = useImageUri(attachment);
  const getErrorMessage = useOpenErrorMessage();
  const [isUnsupported, setIsUnsupported] = useState(false);

  if (query.isPending) {
    return (
      <View style={styles.loading}>
        <LoadingState />
        <TransferProgressBar
          attachmentId={attachment.id}
          direction="downloading"
        />
      </View>
    );
  }
  if (query.isError) {
    return (
      <ScrollView>
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title={t('files.openErrors.title')}
          message={getErrorMessage(query.error)}>
          <Button label={t('common.retry')} onPress={query.refetch} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (isUnsupported) {
    return (
      <ScrollView>
        <EmptyState
          icon={ImageOff}
          title={t('files.image.unsupportedTitle')}
          message={t('files.image.unsupportedMessage')}>
          <Button
            label={t('files.openExternally')}
            onPress={onOpenExternally}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <ZoomableImage
      uri={query.data}
      label={attachment.file_name}
      onError={() => {
        setIsUnsupported(true);
        onOpenExternally();
      }}
    />
  );
}

const styles = StyleSheet.create({
  loading: {paddingHorizontal: spacing.xxl},
});
