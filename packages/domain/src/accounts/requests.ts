import {z} from 'zod';
import {requiredTextSchema, staffRoleSchema} from '../rows';
import {
  emailSchema,
  groupedCodeSchema,
  newPasswordSchema,
  passwordSchema,
  verificationCodeSchema,
} from './credentials';
import {DEFAULT_LANGUAGE, LANGUAGES} from './languages';

/** The language of the e-mail that the request sends. */
export const languageSchema = z.enum(LANGUAGES).default(DEFAULT_LANGUAGE);

export const verificationCodeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema,
});

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: verificationCodeSchema,
  password: newPasswordSchema,
});

export const registerRequestSchema = resetPasswordRequestSchema.extend({
  display_name: requiredTextSchema.trim(),
});

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

/** The body of both `/auth/refresh` and `/auth/logout`. */
export const refreshRequestSchema = z.object({
  refresh_token: requiredTextSchema,
});

export const acceptInvitationRequestSchema = z.object({
  code: groupedCodeSchema,
});

const inviteByAccountRequestSchema = z.object({
  role: staffRoleSchema,
  account_id: groupedCodeSchema,
  email: z.never().optional(),
});

const inviteByEmailRequestSchema = z.object({
  role: staffRoleSchema,
  email: emailSchema,
  language: languageSchema,
  account_id: z.never().optional(),
});

export const inviteRequestSchema = z.union(
  [inviteByAccountRequestSchema, inviteByEmailRequestSchema],
  'expected role and exactly one of account_id and email',
);

export const updateStaffRequestSchema = z.object({role: staffRoleSchema});

export type VerificationCodeRequest = z.input<
  typeof verificationCodeRequestSchema
>;
export type ResetPasswordRequest = z.input<typeof resetPasswordRequestSchema>;
export type RegisterRequest = z.input<typeof registerRequestSchema>;
export type LoginRequest = z.input<typeof loginRequestSchema>;
export type AcceptInvitationRequest = z.input<
  typeof acceptInvitationRequestSchema
>;
export type InviteRequest = z.input<typeof inviteRequestSchema>;
