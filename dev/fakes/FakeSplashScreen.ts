import type {SplashScreenAdapter} from '../../src/services/interfaces';

export class FakeSplashScreen implements SplashScreenAdapter {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
