import Share from 'react-native-share';
import type {SharingAdapter} from '../../interfaces';
import {toFileUri} from './fileUri';

export const sharing: SharingAdapter = {
  async shareFile(path, mime) {
    await Share.open({url: toFileUri(path), type: mime, failOnCancel: false});
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
