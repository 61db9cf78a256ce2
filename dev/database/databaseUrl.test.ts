import {userInfo} from 'node:os';
import {Client} from 'pg';
import {resolveDatabaseUrl} from './databaseUrl';

it.each([
  [
    'postgres://ada:p%2F@db.example:5433/main?sslmode=require',
    'postgres://ada:p%2F@db.example:5433/other?sslmode=require',
  ],
  ['postgres://db.example', 'postgres://db.example/other'],
  ['postgres://ada@/main?host=/run/db', 'postgres://ada@/other?host=/run/db'],
])('replaces only the database name in %s', (DATABASE_URL, expected) => {
  expect(resolveDatabaseUrl('other', {DATABASE_URL})).toBe(expected);
});

it('follows the PG variables without DATABASE_URL', () => {
  const url = resolveDatabaseUrl(undefined, {
    PGHOST: '/run/db',
    PGPORT: '5433',
    PGUSER: 'ada',
    PGDATABASE: 'main',
  });

  expect(new Client(url)).toMatchObject({
    host: '/run/db',
    port: 5433,
    user: 'ada',
    database: 'main',
  });
});

it('defaults to the current OS user', () => {
  expect(new Client(resolveDatabaseUrl(undefined, {})).user).toBe(
    userInfo().username,
  );
});
