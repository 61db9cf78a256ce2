import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  constrainTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type ImageTransform,
  type Point,
  type Size,
} from './imageTransform';

const DOUBLE_TAP_SCALE = 3;
/** Keeps two quick drags from counting as a double tap. */
const MAX_TAP_DISTANCE = 32;

/** Turns pinches, drags and double taps into an animated transform, without a render. */
export class ImageZoom {
  viewport: Size = {width: 0, height: 0};
  /** The image's width divided by its height. */
  aspectRatio = 1;
  private transform = IDENTITY_TRANSFORM;
  private readonly translation = new Animated.ValueXY();
  private readonly scale = new Animated.Value(1);

  readonly style = {
    transform: [
      ...this.translation.getTranslateTransform(),
      {scale: this.scale},
    ],
  };

  readonly gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({scaleChange, focalX, focalY}) =>
        this.scaleImage(scaleChange, this.getOffsetFromCenter(focalX, focalY)),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {x, y, scale} = this.transform;
        this.setTransform({x: x + changeX, y: y + changeY, scale});
      }),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({x, y}) =>
        this.transform.scale > 1
          ? this.setTransform(IDENTITY_TRANSFORM)
          : this.scaleImage(DOUBLE_TAP_SCALE, this.getOffsetFromCenter(x, y)),
      ),
  );

  scaleImage(factor: number, focus?: Point): void {
    this.setTransform(scaleTransform(this.transform, factor, focus));
  }

  private getOffsetFromCenter(x: number, y: number): Point {
    return {x: x - this.viewport.width / 2, y: y - this.viewport.height / 2};
  }

  private setTransform(transform: ImageTransform): void {
    this.transform = constrainTransform(
      transform,
      this.viewport,
      this.aspectRatio,
    );
    this.translation.setValue(this.transform);
    this.scale.setValue(this.transform.scale);
  }
}
