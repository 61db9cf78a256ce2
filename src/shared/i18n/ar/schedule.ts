import type {schedule as english} from '../en/schedule';
import type {Translation} from '../types';

export const schedule: Translation<typeof english> = {};
