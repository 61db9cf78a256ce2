import {buildUpdate, type RelatedRows} from '../factories';
import {
  generateCredentials,
  type TestAccount,
  type TestReply,
} from '../support/server';
import type {CallerName} from './callers';

/** Rows of the clinic that the requests address. */
export interface Targets {
  rows: RelatedRows;
  staffId: string;
}

/** A status, followed by the error code if there is one. */
type Outcomes = {default: string} & Partial<Record<CallerName, string>>;

interface RouteCase {
  send(caller: TestAccount, targets: Targets): Promise<TestReply>;
  outcomes: Outcomes;
}

const SIGNED_IN: Outcomes = {
  default: '200',
  noToken: '401 invalid_token',
  expired: '401 invalid_token',
  revokedToken: '403 revoked',
};

const MEMBERS: Outcomes = {
  ...SIGNED_IN,
  noMembership: '403 no_membership',
  invited: '403 no_membership',
  revokedNewLogin: '403 revoked',
};

const HEADS: Outcomes = {
  ...MEMBERS,
  staff: '403 head_only',
  doctor: '403 head_only',
};

const OWN_CLINIC = {otherClinic: '404 not_found'};

export const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /health': {
    send: ({client}) => client.get('/health'),
    outcomes: {default: '200'},
  },
  'POST /auth/verification-code': {
    send: ({client, email}) => client.post('/auth/verification-code', {email}),
    outcomes: {default: '204'},
  },
  'POST /auth/register': {
    send: ({client}) =>
      client.post('/auth/register', {
        ...generateCredentials(),
        code: '00000000',
        display_name: 'Lina Aziz',
      }),
    outcomes: {default: '400 invalid_code'},
  },
  'POST /auth/reset-password': {
    send: ({client, email, password}) =>
      client.post('/auth/reset-password', {email, password, code: '00000000'}),
    outcomes: {default: '400 invalid_code'},
  },
  'POST /auth/login': {
    send: ({client, email, password}) =>
      client.post('/auth/login', {email, password}),
    outcomes: {default: '200'},
  },
  'POST /auth/refresh': {
    send: ({client, tokens}) => client.post('/auth/refresh', tokens),
    outcomes: SIGNED_IN,
  },
  'POST /auth/logout': {
    send: ({client, tokens}) => client.post('/auth/logout', tokens),
    outcomes: {default: '204', revokedToken: '403 revoked'},
  },
  'POST /auth/revoke-other-devices': {
    send: ({client}) => client.post('/auth/revoke-other-devices'),
    outcomes: {...SIGNED_IN, default: '204'},
  },
  'GET /me': {
    send: ({client}) => client.get('/me'),
    outcomes: {
      ...SIGNED_IN,
      noMembership: '404 no_membership',
      invited: '404 no_membership',
    },
  },
  'POST /invitations/accept': {
    send: ({client}) =>
      client.post('/invitations/accept', {code: 'AAAA-AAAA-AAAA'}),
    outcomes: {...SIGNED_IN, default: '400 invalid_invitation'},
  },
  'GET /staff': {
    send: ({client}) => client.get('/staff'),
    outcomes: HEADS,
  },
  'POST /staff': {
    send: ({client}) =>
      client.post('/staff', {
        email: generateCredentials().email,
        role: 'staff',
      }),
    outcomes: {...HEADS, default: '201'},
  },
  'PATCH /staff/:id': {
    send: ({client}, {staffId}) =>
      client.patch(`/staff/${staffId}`, {role: 'staff'}),
    outcomes: {...HEADS, ...OWN_CLINIC},
  },
  'POST /staff/:id/revoke': {
    send: ({client}, {staffId}) => client.post(`/staff/${staffId}/revoke`),
    outcomes: {...HEADS, ...OWN_CLINIC},
  },
  'GET /sync': {
    send: ({client}) =>
      client.get('/sync', {since: '2000-01-01T00:00:00.000Z'}),
    outcomes: MEMBERS,
  },
  'POST /sync/push': {
    send: ({client}, {rows}) =>
      client.post('/sync/push', {
        changes: [buildUpdate('patients', rows.patients, {sex: 'other'})],
      }),
    outcomes: MEMBERS,
  },
  'GET /charts': {
    send: ({client}, {rows}) =>
      client.get('/charts', {patient_ids: rows.patients.id}),
    outcomes: MEMBERS,
  },
  'GET /patients/:id/history': {
    send: ({client}, {rows}) =>
      client.get(`/patients/${rows.patients.id}/history`),
    outcomes: {...MEMBERS, ...OWN_CLINIC},
  },
  'POST /attachments': {
    send: ({client}, {rows: {attachments}}) =>
      client.uploadFile(attachments.id, new Uint8Array(attachments.size_bytes)),
    outcomes: {...MEMBERS, ...OWN_CLINIC},
  },
  'GET /attachments/:id': {
    send: ({client}, {rows}) =>
      client.get(`/attachments/${rows.attachments.id}`),
    outcomes: {...MEMBERS, ...OWN_CLINIC},
  },
};
