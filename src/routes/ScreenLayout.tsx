import {useNavigation} from '@react-navigation/native';
import {useCallback, type PropsWithChildren, type ReactElement} from 'react';
import {PortalHost} from '../components/overlays/PortalHost';

/** Hosts a screen's sheets, and turns off iOS's back swipe while one is open. */
function ScreenLayout({children}: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const updateBackSwipe = useCallback(
    (isCovered: boolean) => navigation.setOptions({gestureEnabled: !isCovered}),
    [navigation],
  );
  return <PortalHost onCoveredChange={updateBackSwipe}>{children}</PortalHost>;
}

export function renderScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
