import {DatabaseSetupError} from './DatabaseSetupError';

it.each([
  [{code: 'ECONNREFUSED', message: ''}, '(ECONNREFUSED). Start PostgreSQL'],
  [{code: '28000', message: 'role "ada" does not exist'}, 'createuser'],
  [{code: '42501', message: 'permission denied'}, 'CREATEDB'],
  [{message: 'SASL: client password must be a string'}, 'PGPASSWORD'],
])('says what to do about %j', (cause, expected) => {
  expect(new DatabaseSetupError('connect', cause).message).toContain(expected);
});
