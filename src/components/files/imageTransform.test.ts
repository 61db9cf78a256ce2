import {
  constrainTransform,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  scaleTransform,
} from './imageTransform';

describe('scaleTransform', () => {
  it('keeps the focus in place', () => {
    expect(scaleTransform(IDENTITY_TRANSFORM, 3, {x: 10, y: -20})).toEqual({
      x: -20,
      y: 40,
      scale: 3,
    });
  });

  it.each([
    [0.5, 1],
    [100, MAX_SCALE],
  ])('limits the factor %p to the scale %p', (factor, expected) => {
    expect(scaleTransform(IDENTITY_TRANSFORM, factor).scale).toBe(expected);
  });
});

describe('constrainTransform', () => {
  it('stops at the edge of the image and centres the axis that fits', () => {
    const viewport = {width: 400, height: 800};

    expect(constrainTransform({x: 999, y: 999, scale: 2}, viewport, 2)).toEqual(
      {x: 200, y: 0, scale: 2},
    );
  });
});
