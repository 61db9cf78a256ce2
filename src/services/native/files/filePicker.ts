import {Mutex} from 'async-mutex';
import type {FilePickerAdapter} from '../../interfaces';
import {pickDocument} from './documentPicker';
import {pickImage} from './imagePicker';

export function createFilePicker(): FilePickerAdapter {
  const mutex = new Mutex();
  return {
    async pickFile(source) {
      // A second launch would replace the first one's native callback.
      if (mutex.isLocked()) {
        return null;
      }
      return mutex.runExclusive(() =>
        source === 'documents' ? pickDocument() : pickImage(source),
      );
    },
  };
}
