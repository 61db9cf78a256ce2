import {z} from 'zod';
import {MAX_ATTACHMENT_BYTES} from '../limits';
import {
  baseRowShape,
  idSchema,
  requiredTextSchema,
  type SyncedFields,
} from './fields';

export const attachmentSchema = z.strictObject({
  ...baseRowShape,
  visit_id: idSchema,
  patient_id: idSchema,
  file_name: requiredTextSchema,
  mime: requiredTextSchema,
  size_bytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES, 'file_too_large'),
  entered_in_error: z.boolean().default(false),
});

export type Attachment = z.infer<typeof attachmentSchema> &
  SyncedFields & {
    storage_path: string | null;
    upload_state: 'pending' | 'uploaded';
  };
