import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {SyncSummary} from '../../shared/hooks/sync/useSyncSummary';
import type {Tone} from '../../styles';

export const SUMMARY_APPEARANCE: Record<
  SyncSummary,
  {icon: LucideIcon; tone: Tone}
> = {
  needs_review: {icon: TriangleAlert, tone: 'danger'},
  offline: {icon: CloudOff, tone: 'warning'},
  interrupted: {icon: CloudAlert, tone: 'warning'},
  downloading: {icon: CloudDownload, tone: 'primary'},
  pending: {icon: CloudUpload, tone: 'warning'},
  synced: {icon: CloudCheck, tone: 'success'},
};
