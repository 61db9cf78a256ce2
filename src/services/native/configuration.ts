import {Config} from 'react-native-config';
import {version} from '../../../app.json';
import type {AppConfiguration} from '../interfaces';

// React Native's URL class accepts almost any string, so it cannot validate.
const API_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/;

/** Reads the values compiled in from `.env`. Throws if API_URL is invalid. */
export function readConfiguration(isDebugBuild: boolean): AppConfiguration {
  const apiUrl = Config.API_URL ?? '';
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL "${apiUrl}" is not a URL such as https://api.example.com. Set it in .env.`,
    );
  }
  if (!isDebugBuild && !apiUrl.startsWith('https:')) {
    throw new Error(`API_URL "${apiUrl}" must use https in a release build.`);
  }
  return {apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version};
}
