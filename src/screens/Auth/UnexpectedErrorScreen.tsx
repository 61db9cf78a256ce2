import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {BrandScreen} from '../../components/auth/BrandScreen';
import {StatusMessage} from '../../components/auth/StatusMessage';
import {Button} from '../../components/common/Button';

export function UnexpectedErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BrandScreen>
      <StatusMessage
        title={t('auth.unexpectedError.title')}
        message={t('auth.unexpectedError.message')}
      />
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </BrandScreen>
  );
}
