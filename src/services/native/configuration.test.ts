import {Config} from 'react-native-config';
import {readConfiguration} from './configuration';

jest.mock('react-native-config', () => ({Config: {}}));

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://clinic.example:8443/api/';

  expect(readConfiguration(false).apiUrl).toBe(
    'https://clinic.example:8443/api',
  );
});

it('accepts http in a debug build', () => {
  Config.API_URL = 'http://localhost:3000';

  expect(readConfiguration(true).apiUrl).toBe('http://localhost:3000');
});

it('refuses http in a release build', () => {
  Config.API_URL = 'http://clinic.example';

  expect(() => readConfiguration(false)).toThrow('must use https');
});

it.each([
  undefined,
  '',
  'clinic.example',
  'https://',
  'https://clinic.example # production',
  'https://clinic.example/?clinic=1',
])('refuses the API_URL %p', apiUrl => {
  Config.API_URL = apiUrl;

  expect(() => readConfiguration(true)).toThrow('Set it in .env');
});
