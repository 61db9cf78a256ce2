import type {WritableTable} from '@chartwren/domain';
import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CHANGED_FIELDS,
  useFieldFormatter,
} from '../../shared/hooks/patients/useFieldFormatter';
import {useItemTitle} from '../../shared/hooks/sync/useItemTitle';
import type {SyncItem} from '../../shared/hooks/sync/useSyncSections';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

const TABLE_ICONS: Record<WritableTable, LucideIcon> = {
  patients: User,
  appointments: Calendar,
  visits: Stethoscope,
  prescriptions: Pill,
  attachments: Paperclip,
  measurements: Activity,
};

type Props = {item: SyncItem};

export function SyncItemHeader({item}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatList} = useFormatter();
  const {describeRow, formatFieldName} = useFieldFormatter();
  const title = useItemTitle(item);
  const {table, op, row} = item;
  const lines: string[] = [];
  if (row && table !== 'patients') {
    lines.push(describeRow<WritableTable>(table, row));
  }
  // Failed and conflicting items list their fields with the values.
  if (op === 'update' && 'status' in item && item.status === 'pending') {
    const fields = CHANGED_FIELDS.filter(field => field in item.payload);
    lines.push(
      t('sync.changedFields', {
        fields: formatList(fields.map(formatFieldName)),
      }),
    );
  }
  lines.push(
    t('sync.savedAt', {time: formatDateTime(item.created_at, 'dayMonth')}),
  );
  return (
    <ListRow
      title={title}
      subtitle={lines.join('\n')}
      leading={<Icon icon={TABLE_ICONS[table]} color="primary" />}
    />
  );
}
