import BootSplash from 'react-native-bootsplash';
import type {SplashScreenAdapter} from '../interfaces';

export const splashScreen: SplashScreenAdapter = {
  hide: () => BootSplash.hide({fade: true}),
};
