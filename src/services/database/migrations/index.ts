import type {Migration} from './migrateDatabase';
import {VERSION_1} from './v1';

/** Append only: a released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [VERSION_1];
