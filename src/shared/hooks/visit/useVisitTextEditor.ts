import {useEffect, useMemo} from 'react';
import {VisitTextEditor} from '../../../services/visits/VisitTextEditor';
import {useAccount} from '../account/useAccount';
import {useServices} from '../useServices';

/** Runs the autosave of `visitId` while the calling component is mounted. */
export function useVisitTextEditor(visitId: string): VisitTextEditor {
  const account = useAccount();
  const {clock, appState} = useServices();
  const editor = useMemo(
    () => new VisitTextEditor(visitId, {...account, clock, appState}),
    [visitId, account, clock, appState],
  );
  useEffect(() => editor.start(), [editor]);
  return editor;
}
