import {useAccount} from '../account/useAccount';

interface ReplacedTextActions {
  appendReplacedText(id: number): Promise<void>;
  dismissReplacedText(id: number): Promise<void>;
}

export function useReplacedTextActions(): ReplacedTextActions {
  const {typedTexts} = useAccount().repositories;

  return {
    appendReplacedText: id => typedTexts.appendReplaced(id),
    dismissReplacedText: id => typedTexts.dismissReplaced(id),
  };
}
