import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * Asks before the screen closes while `isDirty`. Call the returned function
 * after a successful save, before navigating, to close without the prompt.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved(): void {
    isSaved.current = true;
  };
}
