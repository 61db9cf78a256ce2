import {useState} from 'react';
import {useAction, type Action} from './useAction';

export interface FormRequest<Args extends unknown[]> extends Action<Args> {
  /** The last failure. It stays set until the next run. */
  error: unknown;
}

/** A `useAction` for an API request whose failure the form shows. */
export function useFormRequest<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): FormRequest<Args> {
  const [error, setError] = useState<unknown>(null);
  const action = useAction((...args: Args) => {
    setError(null);
    return perform(...args);
  }, setError);
  return {...action, error};
}
