import {useState} from 'react';
import {useAction, type Action} from './useAction';

/** A `useAction` for a form's request. `error` stays set until the next run. */
export function useFormRequest<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> & {error: unknown} {
  const [error, setError] = useState<unknown>(null);
  const action = useAction((...args: Args) => {
    setError(null);
    return perform(...args);
  }, setError);
  return {...action, error};
}
