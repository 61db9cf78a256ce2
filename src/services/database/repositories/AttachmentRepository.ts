import type {Attachment} from '@chartwren/domain';
import {findRow} from '../readRows';
import {Repository} from './Repository';

export class AttachmentRepository extends Repository {
  findById(id: string): Promise<Attachment | null> {
    return findRow(this.database, 'attachments', id);
  }
}
