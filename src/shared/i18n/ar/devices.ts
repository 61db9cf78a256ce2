import type {devices as english} from '../en/devices';
import type {Translation} from '../types';

export const devices: Translation<typeof english> = {};
