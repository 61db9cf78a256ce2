import type {Attachment} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {AttachmentItem} from '../../../services/database/repositories/AttachmentRepository';
import type {TableName} from '../../../services/database/tableName';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

const ITEM_TABLES: TableName[] = [
  'attachments',
  'local_files',
  'visits',
  'pending_changes',
];

export function useAttachment(id: string): UseQueryResult<Attachment | null> {
  const {attachments} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['attachments', id],
    tables: ['attachments'],
    queryFn: () => attachments.findById(id),
  });
}

export function usePatientAttachments(
  patientId: string,
): UseQueryResult<AttachmentItem[]> {
  const {attachments} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['attachments', 'patient', patientId],
    tables: ITEM_TABLES,
    queryFn: () => attachments.listByPatient(patientId),
  });
}

export function useVisitAttachments(
  visitId: string,
): UseQueryResult<AttachmentItem[]> {
  const {attachments} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['attachments', 'visit', visitId],
    tables: ITEM_TABLES,
    queryFn: () => attachments.listByVisit(visitId),
  });
}
