import type {Migration} from '../migrateDatabase';
import {BLUETOOTH_STATEMENTS} from './bluetooth';
import {CLINIC_DATA_STATEMENTS} from './clinicData';
import {FILE_STATEMENTS} from './files';
import {INDEX_STATEMENTS} from './indexes';
import {SETTINGS_STATEMENTS} from './settings';
import {SYNC_STATEMENTS} from './sync';
import {TYPED_TEXT_STATEMENTS} from './typedTexts';

export const VERSION_1: Migration = [
  ...CLINIC_DATA_STATEMENTS,
  ...INDEX_STATEMENTS,
  ...SYNC_STATEMENTS,
  ...SETTINGS_STATEMENTS,
  ...TYPED_TEXT_STATEMENTS,
  ...FILE_STATEMENTS,
  ...BLUETOOTH_STATEMENTS,
];
