import {useTranslation} from 'react-i18next';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** Returns a function that confirms a reading saved from a sheet. */
export function useSavedFeedback(): () => void {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToast();
  return () => {
    haptics.triggerFeedback('success');
    showToast(t('devices.reading.saved'));
  };
}
