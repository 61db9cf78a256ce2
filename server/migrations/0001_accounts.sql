-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id text NOT NULL UNIQUE,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

-- One sign-in on one phone. Expiry and a password reset (401) keep the row,
-- so that a later revocation (403) can still erase the phone.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'ended', 'revoked')),
  -- The highest tokens.generation in use. Older refresh tokens are refused.
  used_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- A refresh adds a pair whose generation is one above the presented pair's.
CREATE TABLE tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  access_expires_at timestamptz NOT NULL
);

CREATE INDEX tokens_session_id_index ON tokens (session_id);

CREATE TABLE verification_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE clinics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lets one query shape read every synced table.
  clinic_id uuid NOT NULL UNIQUE GENERATED ALWAYS AS (id) STORED,
  name text NOT NULL,
  timezone text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  -- The highest synced_at of the clinic's rows. Every write locks it first.
  last_synced_at timestamptz NOT NULL,
  -- A restore from backup replaces sync_generation and sets restored_through.
  sync_generation uuid NOT NULL DEFAULT gen_random_uuid(),
  restored_through timestamptz
);

CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  user_id uuid REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('head', 'doctor', 'staff')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
  invited_email text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  UNIQUE (clinic_id, id),
  UNIQUE (clinic_id, invited_email),
  UNIQUE (user_id, clinic_id),
  CHECK (status <> 'active' OR user_id IS NOT NULL),
  CHECK (status <> 'invited' OR invited_email IS NOT NULL)
);

CREATE UNIQUE INDEX staff_members_active_user_index
  ON staff_members (user_id) WHERE status = 'active';

CREATE INDEX staff_members_sync_index ON staff_members (clinic_id, synced_at);

CREATE TABLE invitations (
  staff_id uuid PRIMARY KEY REFERENCES staff_members,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
