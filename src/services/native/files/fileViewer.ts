import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import type {FileViewerAdapter} from '../../interfaces';
import {toFileUri} from './fileUri';

export const fileViewer: FileViewerAdapter = {
  async openFile(path, mime) {
    try {
      await viewDocument({uri: toFileUri(path), mimeType: mime});
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
      ) {
        return false;
      }
      throw error;
    }
  },
};
