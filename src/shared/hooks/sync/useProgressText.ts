import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';

/** Returns the progress of a long download, or null if there is none. */
export function useProgressText(): string | null {
  const {t} = useTranslation();
  const progress = useAppSelector(state => state.sync.progress);
  return progress && t(`sync.progress.${progress.phase}`, progress);
}
