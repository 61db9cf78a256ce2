import type {visit as english} from '../en/visit';
import type {Translation} from '../types';

export const visit: Translation<typeof english> = {};
