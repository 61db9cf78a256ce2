import {
  emailSchema,
  groupedCodeSchema,
  newPasswordSchema,
  verificationCodeSchema,
} from './credentials';

describe('emailSchema', () => {
  it.each([' Lina@Clinic.Example ', '\u200flina@clinic.example\u200e'])(
    'normalizes %j',
    email => {
      expect(emailSchema.parse(email)).toBe('lina@clinic.example');
    },
  );

  it.each([
    [' ', 'required'],
    ['lina', 'invalid_email'],
    ['lina@clinic', 'invalid_email'],
    ['lina@clinic.example,sam@clinic.example', 'invalid_email'],
    ['lina@clinic.example\r\nBcc: sam@clinic.example', 'invalid_email'],
  ])('refuses %j as %s', (email, message) => {
    expect(emailSchema.safeParse(email).error?.issues).toMatchObject([
      {message},
    ]);
  });
});

describe('verificationCodeSchema', () => {
  it.each([' 01234567 ', '0123 4567', '٠١٢٣٤٥٦٧'])('normalizes %j', code => {
    expect(verificationCodeSchema.parse(code)).toBe('01234567');
  });

  it('refuses seven digits', () => {
    expect(verificationCodeSchema.safeParse('1234567').success).toBe(false);
  });
});

describe('groupedCodeSchema', () => {
  it.each([' k7pm-4xq2 ', 'K7PM4XQ2', 'k7pm 4xq2', 'K7PM–4XQ2', 'K٧PM-٤XQ٢'])(
    'normalizes %j',
    code => {
      expect(groupedCodeSchema.parse(code)).toBe('K7PM-4XQ2');
    },
  );
});

describe('newPasswordSchema', () => {
  it('keeps surrounding spaces', () => {
    expect(newPasswordSchema.parse(' 12345678 ')).toBe(' 12345678 ');
  });

  it.each(['123456789', '🔑🔑🔑🔑🔑'])('refuses %j as too short', password => {
    expect(newPasswordSchema.safeParse(password).error?.issues).toMatchObject([
      {message: 'password_too_short'},
    ]);
  });
});
