import type {UseQueryResult} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {FontScaleLimit} from './FontScaleLimit';
import {LoadingState} from './LoadingState';

type Props<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, or else its loading or error state. */
export function QueryView<Data>({query, children}: Props<Data>): ReactNode {
  const {t} = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return <LoadingState />;
  }
  // In place of a list this does not scroll, and Retry must stay on the screen.
  return (
    <FontScaleLimit>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.errors.loadFailedTitle')}
        message={t('common.errors.loadFailedMessage')}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    </FontScaleLimit>
  );
}
