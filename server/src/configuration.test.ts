import {configurationSchema, readConfiguration} from './configuration';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://chartwren@database.example/chartwren',
  PORT: '8080',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Chartwren <no-reply@clinic.example>',
  ATTACHMENT_DIRECTORY: '/srv/attachments',
};

function readWithVariable(name: string, value: string | undefined) {
  return readConfiguration(configurationSchema, {
    ...VALID_ENVIRONMENT,
    [name]: value,
  });
}

it.each(Object.keys(VALID_ENVIRONMENT))('names a missing %s', name => {
  expect(() => readWithVariable(name, undefined)).toThrow(`${name} is not set`);
});

it('treats an empty variable as missing', () => {
  expect(() => readWithVariable('PORT', ' ')).toThrow('PORT is not set');
});

it.each([
  ['DATABASE_URL', 'mysql://database.example'],
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['SMTP_URL', 'mail.example:587'],
  ['MAIL_FROM', 'Chartwren'],
  ['TRUST_PROXY', 'true'],
])('names an invalid %s of %s', (name, value) => {
  expect(() => readWithVariable(name, value)).toThrow(`${name} must`);
});

it.each([
  ['1', 1],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('accepts a TRUST_PROXY of %s', (value, expected) => {
  expect(readWithVariable('TRUST_PROXY', value).TRUST_PROXY).toBe(expected);
});
