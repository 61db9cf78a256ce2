import {useAction, type Action} from './useAction';
import {useRequestErrorMessage} from './useRequestErrorMessage';
import {useToast} from './useToast';

/** A `useAction` for an API request. A failure is explained in a toast. */
export function useRequestAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  return useAction(perform, error =>
    showToast(getErrorMessage(error), 'danger'),
  );
}
