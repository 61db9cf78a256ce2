import {
  clinicSchema,
  idSchema,
  staffMemberSchema,
  timestampSchema,
  type AccountIdentity,
  type LoginRequest,
  type MeReply,
  type RegisterRequest,
  type ResetPasswordRequest,
  type TokenPair,
  type VerificationCodeRequest,
} from '@chartwren/domain';
import {z} from 'zod';
import {ApiError} from './errors';
import type {HttpClient} from './HttpClient';
import {validateReply} from './parseReply';

export type Membership = Pick<MeReply, 'clinic' | 'staff_member'>;

export interface Profile {
  identity: AccountIdentity;
  /** Null if the account was never a member. It may be a revoked one. */
  membership: Membership | null;
}

const tokenPairSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
});

const identitySchema = z.object({
  account_id: z.string(),
  user_id: idSchema,
  email: z.string(),
});

const membershipSchema = z.object({
  clinic: clinicSchema.extend({synced_at: timestampSchema}),
  staff_member: staffMemberSchema.extend({synced_at: timestampSchema}),
});

/** The routes that work without a current session. */
export class AuthApi {
  constructor(private readonly http: HttpClient) {}

  requestVerificationCode(request: VerificationCodeRequest): Promise<void> {
    return this.post('/auth/verification-code', request, z.void());
  }

  register(request: RegisterRequest): Promise<TokenPair> {
    return this.post('/auth/register', request, tokenPairSchema);
  }

  resetPassword(request: ResetPasswordRequest): Promise<void> {
    return this.post('/auth/reset-password', request, z.void());
  }

  logIn(request: LoginRequest): Promise<TokenPair> {
    return this.post('/auth/login', request, tokenPairSchema);
  }

  refreshTokens({refresh_token}: TokenPair): Promise<TokenPair> {
    return this.post('/auth/refresh', {refresh_token}, tokenPairSchema);
  }

  logOut({refresh_token}: TokenPair): Promise<void> {
    return this.post('/auth/logout', {refresh_token}, z.void());
  }

  async fetchProfile(accessToken: string): Promise<Profile> {
    try {
      const body = await this.http.send({
        method: 'GET',
        path: '/me',
        accessToken,
      });
      return {
        identity: validateReply(identitySchema, body),
        membership: validateReply(membershipSchema, body),
      };
    } catch (error) {
      if (error instanceof ApiError && error.code === 'no_membership') {
        const identity = validateReply(identitySchema, error.body);
        return {identity, membership: null};
      }
      throw error;
    }
  }

  private async post<Reply>(
    path: string,
    body: object,
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const reply = await this.http.send({method: 'POST', path, body});
    return validateReply(replySchema, reply);
  }
}
