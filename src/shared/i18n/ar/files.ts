import type {files as english} from '../en/files';
import type {Translation} from '../types';

export const files: Translation<typeof english> = {};
