import type {ReactElement} from 'react';
import {useRequestErrorMessage} from '../../shared/hooks/useRequestErrorMessage';
import {Notice} from './Notice';

type Props = {error: unknown};

export function RequestErrorNotice({error}: Props): ReactElement | null {
  const getErrorMessage = useRequestErrorMessage();
  return error ? (
    <Notice tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
