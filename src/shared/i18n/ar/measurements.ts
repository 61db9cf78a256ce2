import type {measurements as english} from '../en/measurements';
import type {Translation} from '../types';

export const measurements: Translation<typeof english> = {};
