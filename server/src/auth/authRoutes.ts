import {
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetPasswordRequestSchema,
  verificationCodeRequestSchema,
} from '@chartwren/domain';
import {Router} from 'express';
import type {ServerDependencies} from '../dependencies';
import {parseRequest} from '../errors';
import {buildVerificationMessage} from '../mail/messages';
import {sendMail} from '../mail/sendMail';
import {logIn, registerAccount, resetPassword} from './accounts';
import {getMeReply} from './meReply';
import {getSession, requireSession} from './middleware';
import {RateLimit} from './RateLimit';
import {deleteSession, refreshSession, revokeSessions} from './sessions';
import {createVerificationCode} from './verificationCodes';

/** The routes that take an e-mail address with a password or code. */
function createCredentialRouter(dependencies: ServerDependencies): Router {
  const {pool, clock} = dependencies;
  const codesPerIp = new RateLimit(pool, 'code_per_ip');
  const codesPerEmail = new RateLimit(pool, 'code_per_email');
  const loginsPerIp = new RateLimit(pool, 'login_per_ip');
  const loginsPerEmail = new RateLimit(pool, 'login_per_email');
  const router = Router();

  router.post('/auth/verification-code', async ({body, ip = ''}, response) => {
    const {email, language} = parseRequest(verificationCodeRequestSchema, body);
    await codesPerIp.consumeAttempt(ip, response);
    await codesPerEmail.consumeAttempt(email, response);
    const code = await createVerificationCode(pool, email, clock.now());
    await sendMail(
      dependencies,
      buildVerificationMessage({email, code, language}),
    );
    response.status(204).end();
  });

  router.post('/auth/register', async ({body}, response) => {
    const registration = parseRequest(registerRequestSchema, body);
    response
      .status(201)
      .json(await registerAccount(pool, registration, clock.now()));
  });

  router.post('/auth/reset-password', async ({body}, response) => {
    const reset = parseRequest(resetPasswordRequestSchema, body);
    await resetPassword(pool, reset, clock.now());
    await loginsPerEmail.resetAttempts(reset.email);
    response.status(204).end();
  });

  router.post('/auth/login', async ({body, ip = ''}, response) => {
    const credentials = parseRequest(loginRequestSchema, body);
    // Counting first and refunding a success keeps parallel guesses within the limit.
    await loginsPerIp.consumeAttempt(ip, response);
    await loginsPerEmail.consumeAttempt(credentials.email, response);
    const tokens = await logIn(pool, credentials, clock.now());
    await loginsPerIp.refundAttempt(ip);
    await loginsPerEmail.refundAttempt(credentials.email);
    response.json(tokens);
  });

  return router;
}

/** The routes that take a token and need no membership. */
function createSessionRouter(dependencies: ServerDependencies): Router {
  const {pool, clock} = dependencies;
  const sessionGuard = requireSession(dependencies);
  const router = Router();

  router.post('/auth/refresh', async ({body}, response) => {
    const {refresh_token} = parseRequest(refreshRequestSchema, body);
    response.json(await refreshSession(pool, refresh_token, clock.now()));
  });

  router.post('/auth/logout', async ({body}, response) => {
    const {refresh_token} = parseRequest(refreshRequestSchema, body);
    await deleteSession(pool, refresh_token, clock.now());
    response.status(204).end();
  });

  router.post(
    '/auth/revoke-other-devices',
    sessionGuard,
    async ({log}, response) => {
      const {userId, sessionId, staffId} = getSession(response);
      await revokeSessions(pool, userId, sessionId);
      log.info({staff_id: staffId}, 'other devices revoked');
      response.status(204).end();
    },
  );

  router.get('/me', sessionGuard, async (_request, response) => {
    const reply = await getMeReply(pool, getSession(response));
    response.status('staff_member' in reply ? 200 : 404).json(reply);
  });

  return router;
}

export function createAuthRouter(dependencies: ServerDependencies): Router {
  return Router().use(
    createCredentialRouter(dependencies),
    createSessionRouter(dependencies),
  );
}
