import type {sync as english} from '../en/sync';
import type {Translation} from '../types';

export const sync: Translation<typeof english> = {};
