import type {Attachment, Timestamp} from '@chartwren/domain';
import type {SqlValue} from '../../interfaces';
import {deleteLocalFile, insertLocalFile} from '../files/localFiles';
import {listUploads, type Upload} from '../files/uploadQueue';
import {addChangeSubjects, type ChangeSubject} from '../queue/changeSubjects';
import {CHANGE_STATUS_SQL} from '../queue/pendingChange';
import {findRow, getRow, queryRows} from '../readRows';
import {Repository} from './Repository';

type NewAttachment = Pick<
  Attachment,
  'id' | 'visit_id' | 'file_name' | 'mime' | 'size_bytes'
>;

/** Where an attachment's bytes are. `not_uploaded`: only on another phone. */
type FileStatus =
  | 'upload_pending'
  | 'upload_failed'
  | 'downloaded'
  | 'not_downloaded'
  | 'not_uploaded';

export type AttachmentItem = Attachment & {
  file_status: FileStatus;
  visit_started_at: Timestamp;
};

export type UploadItem = Upload & ChangeSubject;

const FILE_STATUS_SQL = `CASE
  WHEN attachment_id IS NULL AND upload_state = 'uploaded' THEN 'not_downloaded'
  WHEN attachment_id IS NULL THEN 'not_uploaded'
  WHEN upload_state = 'uploaded' THEN 'downloaded'
  WHEN ${CHANGE_STATUS_SQL} <> 'pending' OR EXISTS (
    SELECT 1 FROM pending_changes
    WHERE row_id = attachment_id AND ${CHANGE_STATUS_SQL} <> 'pending'
  ) THEN 'upload_failed'
  ELSE 'upload_pending' END`;

export class AttachmentRepository extends Repository {
  findById(id: string): Promise<Attachment | null> {
    return findRow(this.database, 'attachments', id);
  }

  /** Returns the files of the newest visit first. */
  listByPatient(patientId: string): Promise<AttachmentItem[]> {
    return this.selectItems('attachments.patient_id = ?', [patientId]);
  }

  listByVisit(visitId: string): Promise<AttachmentItem[]> {
    return this.selectItems(
      `attachments.patient_id = (SELECT patient_id FROM visits WHERE id = ?)
       AND visit_id = ?`,
      [visitId, visitId],
    );
  }

  /** Stores and queues the row of a file whose chunks are all stored. */
  create(values: NewAttachment): Promise<Attachment> {
    return this.database.transaction(async transaction => {
      const visit = await getRow(transaction, 'visits', values.visit_id);
      await insertLocalFile(transaction, values.id);
      return this.writer.insert(transaction, 'attachments', {
        ...values,
        patient_id: visit.patient_id,
        entered_in_error: visit.entered_in_error,
      });
    });
  }

  markEnteredInError(id: string): Promise<Attachment> {
    return this.database.transaction(transaction =>
      this.writer.update(transaction, 'attachments', id, {
        entered_in_error: true,
      }),
    );
  }

  async listUploadItems(): Promise<UploadItem[]> {
    return addChangeSubjects(this.database, await listUploads(this.database));
  }

  /**
   * Deletes the bytes of a rejected upload; has no effect on any other. The
   * server has the row, so it is marked entered in error instead of deleted.
   */
  discardUpload(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const [upload] = await transaction.query(
        'SELECT id FROM uploads WHERE id = ? AND is_rejected',
        [id],
      );
      if (upload) {
        await deleteLocalFile(transaction, id);
        await this.writer.update(transaction, 'attachments', id, {
          entered_in_error: true,
        });
      }
    });
  }

  private selectItems(
    condition: string,
    parameters: SqlValue[],
  ): Promise<AttachmentItem[]> {
    // A pull can bring an attachment before its visit.
    return queryRows(
      this.database,
      `SELECT attachments.*, ${FILE_STATUS_SQL} AS file_status,
         coalesce(visits.started_at, attachments.updated_at) AS visit_started_at
       FROM attachments
       LEFT JOIN visits ON visits.id = visit_id
       LEFT JOIN local_files ON attachment_id = attachments.id
       WHERE ${condition}
       ORDER BY visit_started_at DESC, attachments.rowid`,
      parameters,
    );
  }
}
