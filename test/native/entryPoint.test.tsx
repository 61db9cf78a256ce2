import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('../../src/App', () => ({}));
jest.mock('../../src/services/native/createNativeServices', () => ({
  createNativeServices() {
    throw new Error('API_URL "" is not a URL');
  },
}));

describe('a misconfigured build', () => {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  it('shows the error', () => {
    render(<Root />);

    expect(screen.getByText('API_URL "" is not a URL')).toBeOnTheScreen();
  });

  it('hides the splash screen', () => {
    BootSplash.hide.mockClear();

    render(<Root />);

    expect(BootSplash.hide).toHaveBeenCalled();
  });
});
