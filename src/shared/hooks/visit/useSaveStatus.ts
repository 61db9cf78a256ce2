import {useSyncExternalStore} from 'react';
import type {
  SaveStatus,
  VisitTextEditor,
} from '../../../services/visits/VisitTextEditor';

export function useSaveStatus(editor: VisitTextEditor): SaveStatus {
  return useSyncExternalStore(editor.subscribe, () => editor.getSaveStatus());
}
