import type {patients as english} from '../en/patients';
import type {Translation} from '../types';

export const patients: Translation<typeof english> = {};
