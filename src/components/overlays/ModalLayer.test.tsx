import {NavigationContext} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Platform} from 'react-native';
import {ModalLayer} from './ModalLayer';

const onRequestClose = jest.fn();

function renderLayer(navigation) {
  render(
    <NavigationContext.Provider value={navigation}>
      <ModalLayer placement="bottom" onRequestClose={onRequestClose} />
    </NavigationContext.Provider>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  onRequestClose.mockClear();
});

describe("Android's Back button", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  /** Returns true if the layer handled the press. */
  function pressBack() {
    const [, listener] = addEventListener.mock.lastCall;
    return listener();
  }

  it.each([
    ['on the focused screen', {isFocused: () => true}],
    ['outside the navigators', undefined],
  ])('closes a layer %s', (_location, navigation) => {
    renderLayer(navigation);

    expect(pressBack()).toBe(true);
    expect(onRequestClose).toHaveBeenCalledTimes(1);
  });

  it('skips a layer on a covered screen', () => {
    renderLayer({isFocused: () => false});

    expect(pressBack()).toBe(false);
    expect(onRequestClose).not.toHaveBeenCalled();
  });
});

describe("Android's keyboard", () => {
  function showKeyboard(height) {
    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height}}),
    );
  }

  function hideKeyboard() {
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  }

  afterEach(hideKeyboard);

  it('raises a layer that mounts while it is open', () => {
    renderLayer();
    showKeyboard(280);

    renderLayer();

    expect(screen.root).toHaveStyle({paddingBottom: 280});
  });

  it('lowers the layer when it closes', () => {
    renderLayer();
    showKeyboard(280);

    hideKeyboard();

    expect(screen.root).toHaveStyle({paddingBottom: 0});
  });

  it('does not move the layer while it floats', () => {
    renderLayer();

    showKeyboard(-24);

    expect(screen.root).toHaveStyle({paddingBottom: 0});
  });
});
