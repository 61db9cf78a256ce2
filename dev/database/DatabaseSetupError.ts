const PASSWORD_HINT = "Set PGPASSWORD to the role's password";

/** Keyed by PostgreSQL's SQLSTATE or Node's error code. */
const HINTS_BY_CODE: Record<string, string> = {
  '28000':
    'If your role is missing, run `sudo -u postgres createuser --createdb "$USER"`',
  '28P01': PASSWORD_HINT,
  '42501': 'Give your role the CREATEDB attribute',
  ERR_INVALID_URL:
    "Percent-encode the special characters in the URL's password",
};

function getHint({code = '', message}: NodeJS.ErrnoException): string {
  // pg reports a missing password itself, without a code.
  return message.startsWith('SASL:')
    ? PASSWORD_HINT
    : HINTS_BY_CODE[code] ?? 'Start PostgreSQL';
}

/** Its message is one line that says what to do. */
export class DatabaseSetupError extends Error {
  constructor(operation: string, cause: unknown) {
    const error = cause as NodeJS.ErrnoException;
    // A connection refused on both IPv4 and IPv6 has an empty message.
    const reason = error.message || error.code;
    const hint = getHint(error);
    super(
      `Cannot ${operation} (${reason}). ${hint}, or set DATABASE_URL to a server where you can create databases.`,
    );
  }
}
