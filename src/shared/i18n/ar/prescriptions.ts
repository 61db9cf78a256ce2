import type {prescriptions as english} from '../en/prescriptions';
import type {Translation} from '../types';

export const prescriptions: Translation<typeof english> = {};
