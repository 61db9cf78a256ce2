import {randomUUID} from 'node:crypto';
import type {TokenPair} from '@chartwren/domain';
import {generateAccountId} from '../../server/src/auth/secrets';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  REFRESH_TOKEN_LIFETIME_MS,
} from '../../server/src/auth/sessions';
import type {Clock} from '../../server/src/dependencies';
import {ApiError} from '../../server/src/errors';

export interface FakeUser {
  userId: string;
  accountId: string;
  displayName: string;
  email: string;
  password: string;
}

interface FakeSession {
  user: FakeUser;
  status: 'active' | 'ended' | 'revoked';
  /** The highest generation in use. Tokens of an older one are refused. */
  usedGeneration: number;
}

interface FakeToken {
  session: FakeSession;
  generation: number;
  expiresAtMs: number;
}

/** Users, sessions and tokens in memory. */
export class FakeAccounts {
  readonly users: FakeUser[] = [];
  private readonly accessTokens = new Map<string, FakeToken>();
  private readonly refreshTokens = new Map<string, FakeToken>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  createUser(values: Omit<FakeUser, 'userId' | 'accountId'>): FakeUser {
    const user = {
      ...values,
      userId: randomUUID(),
      accountId: generateAccountId(),
    };
    this.users.push(user);
    return user;
  }

  logIn({email, password}: Pick<FakeUser, 'email' | 'password'>): TokenPair {
    const user = this.users.find(candidate => candidate.email === email);
    if (user?.password !== password) {
      throw new ApiError(
        401,
        'invalid_credentials',
        'email or password is wrong',
      );
    }
    return this.issueTokens({user, status: 'active', usedGeneration: 0}, 0);
  }

  refreshSession(refreshToken: string): TokenPair {
    const token = this.acceptToken(this.refreshTokens.get(refreshToken));
    return this.issueTokens(token.session, token.generation + 1);
  }

  logOut(refreshToken: string) {
    const session = this.refreshTokens.get(refreshToken)?.session;
    if (session?.status === 'active') {
      session.status = 'ended';
    }
  }

  authenticateUser(authorization = ''): FakeUser {
    const token = this.accessTokens.get(authorization.replace('Bearer ', ''));
    return this.acceptToken(token).session.user;
  }

  revokeSessions(userId: string | null) {
    for (const {session} of this.accessTokens.values()) {
      if (session.user.userId === userId) {
        session.status = 'revoked';
      }
    }
  }

  private issueTokens(session: FakeSession, generation: number): TokenPair {
    const pair = {access_token: randomUUID(), refresh_token: randomUUID()};
    const buildToken = (lifetimeMs: number) => ({
      session,
      generation,
      expiresAtMs: this.clock.now() + lifetimeMs,
    });
    this.accessTokens.set(
      pair.access_token,
      buildToken(ACCESS_TOKEN_LIFETIME_MS),
    );
    this.refreshTokens.set(
      pair.refresh_token,
      buildToken(REFRESH_TOKEN_LIFETIME_MS),
    );
    return pair;
  }

  private acceptToken(token: FakeToken | undefined): FakeToken {
    if (token?.session.status === 'revoked') {
      throw new ApiError(403, 'revoked', 'token is revoked');
    }
    if (
      token?.session.status !== 'active' ||
      token.expiresAtMs <= this.clock.now() ||
      token.generation < token.session.usedGeneration
    ) {
      throw new ApiError(401, 'invalid_token', 'token is unknown or expired');
    }
    token.session.usedGeneration = token.generation;
    return token;
  }
}
