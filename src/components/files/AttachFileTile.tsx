import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileSource} from '../../services/interfaces';
import {useAttachFile} from '../../shared/hooks/files/useAttachFile';
import {ActionSheet} from '../common/ActionSheet';
import {ActionTile} from '../common/ActionTile';

const SOURCES: {source: FileSource; icon: LucideIcon}[] = [
  {source: 'camera', icon: Camera},
  {source: 'photos', icon: Images},
  {source: 'documents', icon: FileText},
];

type Props = {visitId: string};

export function AttachFileTile({visitId}: Props): ReactElement {
  const {t} = useTranslation();
  const attachFile = useAttachFile(visitId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionTile
        icon={Paperclip}
        label={t(attachFile.isRunning ? 'files.attaching' : 'files.attach')}
        onPress={() => setIsSheetOpen(!attachFile.isRunning)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('files.attach')}
          actions={SOURCES.map(({source, icon}) => ({
            label: t(`files.sources.${source}`),
            icon,
            onPress: () => attachFile.run(source),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
