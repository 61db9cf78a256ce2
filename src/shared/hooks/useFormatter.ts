import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from '../utils/formatter';
import {useClinic} from './account/useClinic';
import {useLanguage} from './useLanguage';

export function useFormatter(): Formatter {
  const {t} = useTranslation();
  const language = useLanguage();
  const {timezone} = useClinic();
  return useMemo(
    () => createFormatter(language, timezone, t),
    [language, timezone, t],
  );
}
