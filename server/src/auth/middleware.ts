import {toTimestamp, type StaffRole, type Timestamp} from '@chartwren/domain';
import type {Request, RequestHandler, Response} from 'express';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../errors';
import {hashSecret} from './secrets';
import {
  assertTokenValid,
  markTokenUsed,
  parseSessionId,
  type TokenState,
} from './sessions';

export interface Session {
  sessionId: string;
  userId: string;
  /** The active membership, or else the latest revoked one. */
  staffId: string | null;
}

export interface Membership {
  userId: string;
  clinicId: string;
  staffId: string;
  role: StaffRole;
  timezone: string;
  lastSyncedAt: Timestamp;
  syncGeneration: string;
  restoredThrough: Timestamp | null;
}

interface MemberColumns {
  member_status: 'active' | 'revoked';
  staff_id: string;
  clinic_id: string;
  role: StaffRole;
  timezone: string;
  last_synced_at: Timestamp;
  sync_generation: string;
  restored_through: Timestamp | null;
}

type AccessRow = TokenState & {user_id: string; is_first_use: boolean} & (
    | MemberColumns
    | {member_status: null}
  );

type AuthDependencies = Pick<ServerDependencies, 'pool' | 'clock'>;

// A user has at most one active membership, and any number of revoked ones.
const ACCESS_QUERY = `
  SELECT sessions.id AS session_id, tokens.generation, sessions.user_id,
         sessions.status AS session_status,
         coalesce(tokens.access_expires_at <= $2, true) AS is_expired,
         tokens.generation > sessions.used_generation AS is_first_use,
         member.status AS member_status, member.id AS staff_id, member.role,
         member.clinic_id, clinics.timezone, clinics.last_synced_at,
         clinics.sync_generation, clinics.restored_through
  FROM sessions
  LEFT JOIN tokens ON tokens.session_id = sessions.id AND tokens.access_token_hash = $1
  LEFT JOIN staff_members AS member
    ON member.user_id = sessions.user_id AND member.status <> 'invited'
  LEFT JOIN clinics ON clinics.id = member.clinic_id
  WHERE sessions.id = $3
  ORDER BY member.status = 'active' DESC, member.updated_at DESC
  LIMIT 1`;

async function authenticateRequest(
  {pool, clock}: AuthDependencies,
  request: Request,
): Promise<AccessRow> {
  const [, accessToken = ''] =
    request.headers.authorization?.match(/^Bearer +(\S+)$/i) ?? [];
  const {rows} = await pool.query<AccessRow>({
    name: 'authenticate-request',
    text: ACCESS_QUERY,
    values: [
      hashSecret(accessToken),
      toTimestamp(clock.now()),
      parseSessionId(accessToken),
    ],
  });
  const access = rows.at(0);
  assertTokenValid(access);
  if (access.is_first_use) {
    await markTokenUsed(pool, access);
  }
  return access;
}

/** Admits any valid access token, with or without a membership. */
export function requireSession(dependencies: AuthDependencies): RequestHandler {
  return async (request, response, next) => {
    const access = await authenticateRequest(dependencies, request);
    response.locals.session = {
      sessionId: access.session_id,
      userId: access.user_id,
      staffId: access.member_status === null ? null : access.staff_id,
    } satisfies Session;
    next();
  };
}

/** Admits only a valid access token whose user is an active member of a clinic. */
export function requireMembership(
  dependencies: AuthDependencies,
): RequestHandler {
  return async (request, response, next) => {
    const access = await authenticateRequest(dependencies, request);
    if (access.member_status === null) {
      throw new ApiError(
        403,
        'no_membership',
        'account has no active membership',
      );
    }
    if (access.member_status === 'revoked') {
      throw new ApiError(403, 'revoked', 'membership is revoked');
    }
    response.locals.membership = {
      userId: access.user_id,
      clinicId: access.clinic_id,
      staffId: access.staff_id,
      role: access.role,
      timezone: access.timezone,
      lastSyncedAt: access.last_synced_at,
      syncGeneration: access.sync_generation,
      restoredThrough: access.restored_through,
    } satisfies Membership;
    next();
  };
}

/** Returns what `requireSession` stored. */
export function getSession(response: Response): Session {
  return response.locals.session;
}

/** Returns what `requireMembership` stored. */
export function getMembership(response: Response): Membership {
  return response.locals.membership;
}
