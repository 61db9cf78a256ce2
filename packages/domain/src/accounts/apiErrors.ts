/** Every `code` of an error reply. The app has a translation for each. */
export const API_ERROR_CODES = [
  'invalid_request',
  'payload_too_large',
  'not_found',
  'rate_limited',
  'internal_error',
  'unavailable',

  'invalid_token',
  'invalid_credentials',
  'revoked',
  'no_membership',
  'head_only',

  'invalid_code',
  'invalid_invitation',
  'email_taken',
  'account_not_found',
  'already_member',
  'last_head',
  'mail_failed',

  'server_restored',
  'size_mismatch',
  'not_uploaded',
] as const;

export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export interface ApiErrorReply {
  code: ApiErrorCode;
  message: string;
}
