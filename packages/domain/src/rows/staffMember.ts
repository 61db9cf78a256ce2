import {z} from 'zod';
import {
  baseRowShape,
  idSchema,
  shortTextSchema,
  timestampSchema,
  type SyncedFields,
} from './fields';

export const staffRoleSchema = z.enum(['head', 'doctor', 'staff']);

export const staffMemberSchema = z.object({
  ...baseRowShape,
  user_id: idSchema.nullable(),
  display_name: shortTextSchema,
  role: staffRoleSchema,
  status: z.enum(['invited', 'active', 'revoked']),
  invited_email: shortTextSchema.nullable(),
  created_at: timestampSchema,
});

export type StaffRole = z.infer<typeof staffRoleSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema> & SyncedFields;
