import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from '../../shared/hooks/useConfirm';
import {ConfirmDialog} from './ConfirmDialog';
import {PortalHost} from './PortalHost';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({options, resolve})),
    [],
  );

  // A request that is replaced or unmounted before its answer counts as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext.Provider value={confirm}>
      <PortalHost>
        {children}
        {request && (
          <ConfirmDialog {...request.options} onAnswer={answerRequest} />
        )}
      </PortalHost>
    </ConfirmContext.Provider>
  );
}
