import {SECOND_MS} from '@chartwren/domain';
import type {Response} from 'express';
import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../errors';
import {hashSecret} from './secrets';

const RATE_LIMIT_WINDOW_SECONDS = 15 * 60;

/** An IP address gets the allowance of 100 people: a clinic behind one router. */
export const RATE_LIMITS = {
  login_per_email: 10,
  login_per_ip: 1_000,
  code_per_email: 5,
  code_per_ip: 500,
  invitation_per_clinic: 200,
} as const;

/** Hashing bounds the key's length and keeps addresses out of the table. */
function hashKey(key: string): string {
  return hashSecret(key).toString('base64url');
}

/** A counter per key, kept in PostgreSQL so that server processes share it. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(pool: Pool, private readonly name: keyof typeof RATE_LIMITS) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: RATE_LIMITS[name],
      duration: RATE_LIMIT_WINDOW_SECONDS,
    });
  }

  /** Counts one attempt. Past the limit, sets `Retry-After` and throws a 429. */
  async consumeAttempt(key: string, response: Response): Promise<void> {
    try {
      await this.limiter.consume(hashKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      response.set(
        'Retry-After',
        String(Math.ceil(error.msBeforeNext / SECOND_MS)),
      );
      throw new ApiError(
        429,
        'rate_limited',
        `rate limit ${this.name} exceeded`,
      );
    }
  }

  async refundAttempt(key: string): Promise<void> {
    await this.limiter.reward(hashKey(key));
  }

  async resetAttempts(key: string): Promise<void> {
    await this.limiter.delete(hashKey(key));
  }
}
