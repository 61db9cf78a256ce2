import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PickedFile} from '../../interfaces';
import {fromFileUri} from './fileUri';

/** Small print on a photographed A4 page stays legible at this size. */
const MAX_IMAGE_SIDE_PIXELS = 3000;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // A quality below 1 makes iOS convert HEIC to JPEG.
  quality: 0.8,
  maxWidth: MAX_IMAGE_SIDE_PIXELS,
  maxHeight: MAX_IMAGE_SIDE_PIXELS,
};

export async function pickImage(
  source: 'camera' | 'photos',
): Promise<PickedFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  const {uri, type = null} = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`The image picker failed with errorCode ${errorCode}`);
  }
  return {
    path: fromFileUri(uri),
    // The picker's `fileName` is a UUID or a media store id.
    name: null,
    mime: type === 'image/jpg' ? 'image/jpeg' : type,
  };
}
