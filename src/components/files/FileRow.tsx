import {isImageMime} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import type {AttachmentItem} from '../../services/database/repositories/AttachmentRepository';
import {useSystemViewer} from '../../shared/hooks/files/useSystemViewer';
import {useTransferPercent} from '../../shared/hooks/files/useTransferPercent';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {formatFileSize} from '../../shared/utils/formatFileSize';
import {spacing, useColors} from '../../styles';
import {Icon, type IconProps} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {FileActionSheet} from './FileActionSheet';
import {TransferProgressBar} from './TransferProgressBar';

type Props = {
  attachment: AttachmentItem;
  /** True on the screen of the attachment's own visit. */
  isInVisit?: boolean;
};

function getIconProps(attachment: AttachmentItem): IconProps {
  if (attachment.file_status === 'upload_failed') {
    return {icon: CircleAlert, color: 'danger'};
  }
  return {
    icon: isImageMime(attachment.mime) ? ImageIcon : FileText,
    color: attachment.entered_in_error ? 'textSecondary' : 'accent',
  };
}

/** A file with its transfer state. Tapping it opens the file. */
export function FileRow({attachment, isInVisit = false}: Props): ReactElement {
  const {id, file_status: status, entered_in_error: isInError} = attachment;
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const {formatDetails, formatInstantDate, isolateText} = useFormatter();
  const systemViewer = useSystemViewer(attachment);
  const isTransferring = useTransferPercent(id) !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = isolateText(attachment.file_name);
  const hasStatus = !isInError && !isTransferring && status !== 'downloaded';

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.file}>
          <ListRow
            title={name}
            subtitle={formatDetails([
              isInError && t('common.enteredInError'),
              !isInVisit && formatInstantDate(attachment.visit_started_at),
              formatFileSize(attachment.size_bytes, t),
              hasStatus && t(`files.status.${status}`),
            ])}
            leading={
              systemViewer.isRunning ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <Icon {...getIconProps(attachment)} />
              )
            }
            isStruckThrough={isInError}
            onPress={
              isImageMime(attachment.mime)
                ? () => navigation.navigate('ImageViewer', {attachmentId: id})
                : systemViewer.run
            }
          />
        </View>
        {!isInError && (
          <IconButton
            icon={EllipsisVertical}
            size="md"
            color="textSecondary"
            label={t('files.actions', {name})}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <TransferProgressBar
        attachmentId={id}
        direction={
          status === 'upload_pending' || status === 'upload_failed'
            ? 'uploading'
            : 'downloading'
        }
      />
      {isSheetOpen && (
        <FileActionSheet
          attachment={attachment}
          canOpenVisit={!isInVisit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the button's icon, not its touch target, with the card.
  row: {flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md},
  file: {flex: 1},
});
