import {createContext, useId, useLayoutEffect, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useRequiredContext} from '../../shared/hooks/useRequiredContext';

/** Shows `element` under `id` in the host, or removes that entry if it is null. */
export type SetPortalElement = (
  id: string,
  element: ReactElement | null,
) => void;

export const PortalContext = createContext<SetPortalElement | null>(null);

/**
 * Renders `children` in the nearest PortalHost, with the host's React context.
 * Unlike React Native's Modal, it stays in the app's window: the lock screen
 * covers it, and iOS can show it beside another overlay or a system picker.
 */
export function Portal({children}: {children: ReactElement}): null {
  const id = useId();
  const setElement = useRequiredContext(PortalContext, 'PortalHost');
  // Runs before the host mounts `children`, so their autoFocus still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setElement(id, children), [setElement, id, children]);
  useLayoutEffect(() => () => setElement(id, null), [setElement, id]);
  return null;
}
