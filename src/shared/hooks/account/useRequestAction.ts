import {useState} from 'react';
import {useAction, type Action} from '../useAction';
import {useToast} from '../useToast';
import {useRequestErrorMessage} from './useRequestErrorMessage';

type Perform<Parameters extends unknown[]> = (
  ...parameters: Parameters
) => Promise<unknown>;

/** A `useAction` for an API request. A failure is explained in a toast. */
export function useRequestAction<Parameters extends unknown[]>(
  perform: Perform<Parameters>,
): Action<Parameters> {
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  return useAction(perform, error =>
    showToast(getErrorMessage(error), 'danger'),
  );
}

/** A `useAction` for a form's request. `error` stays set until the next run. */
export function useFormRequest<Parameters extends unknown[]>(
  perform: Perform<Parameters>,
): Action<Parameters> & {error: unknown} {
  const [error, setError] = useState<unknown>(null);
  const action = useAction((...parameters: Parameters) => {
    setError(null);
    return perform(...parameters);
  }, setError);
  return {...action, error};
}
