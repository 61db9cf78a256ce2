import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {DOUBLE_TAP_MS} from '../../shared/hooks/useAction';
import {Portal} from './Portal';
import {PortalHost} from './PortalHost';

const WITHOUT_OVERLAY = <PortalHost />;
const WITH_OVERLAY = (
  <PortalHost>
    <Portal>
      <View />
    </Portal>
  </PortalHost>
);

/** Returns true if the host captures the touch, so that no control receives it. */
function startTouch(timestamp: number) {
  return screen.root.props.onStartShouldSetResponderCapture({
    nativeEvent: {timestamp},
  });
}

describe('a second touch', () => {
  it.each([
    ['closes', WITH_OVERLAY, WITHOUT_OVERLAY],
    ['opens', WITHOUT_OVERLAY, WITH_OVERLAY],
  ])('is captured 80 ms after one that %s an overlay', (_, before, after) => {
    render(before);
    startTouch(0);

    screen.rerender(after);

    expect(startTouch(80)).toBe(true);
  });

  it('is not captured after DOUBLE_TAP_MS', () => {
    render(WITH_OVERLAY);
    startTouch(0);

    screen.rerender(WITHOUT_OVERLAY);

    expect(startTouch(DOUBLE_TAP_MS)).toBe(false);
  });

  it('is not captured if the overlays are unchanged', () => {
    render(WITH_OVERLAY);
    startTouch(0);

    expect(startTouch(80)).toBe(false);
  });
});
