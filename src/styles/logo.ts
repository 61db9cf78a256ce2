/** The side of the square in which the logo's paths are drawn. */
export const LOGO_SIZE = 96;

const BODY_PATH =
  'M17 15C25.5 17.5 29.5 26 31.2 37.5C31.7 40.6 34 41.7 37 40.8' +
  'C41 39.6 44 37.2 46.6 33.6C49.5 29.5 53.5 26 59.5 26' +
  'C65 26 69.2 28.7 71.4 32.8C75.8 32.5 80.6 33.1 85 34.8' +
  'C80.6 35.5 76.6 36.7 73.2 38.6C73.8 41.3 74 44 73.7 46.8' +
  'C72.3 60.8 62 71 48.5 71C35.5 71 27 63.5 23.2 51.5' +
  'C19.8 40.7 16.2 27.5 17 15Z';

const PULSE_PATH =
  'M33 55.6A1.6 1.6 0 0 1 33 52.4H39.5L43.1 45.7A1.6 1.6 0 0 1 46 45.9' +
  'L50.7 57.4L53.1 53.2A1.6 1.6 0 0 1 54.5 52.4H63.5A1.6 1.6 0 0 1 63.5 55.6' +
  'H55.4L51.9 61.8A1.6 1.6 0 0 1 49 61.6L44.3 50.2L41.9 54.8' +
  'A1.6 1.6 0 0 1 40.5 55.6Z';

const EYE_PATH = 'M60.8 35a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0Z';

/** Fill this with the even-odd rule, which cuts out the pulse line and the eye. */
export const LOGO_FILL_PATH = BODY_PATH + PULSE_PATH + EYE_PATH;

/** The legs and the perch. Stroke this with round caps. */
export const LOGO_STROKE_PATH = 'M44.5 70L47 79M53.5 69.5L56 79M40 79H62';

export const LOGO_STROKE_WIDTH = 2.4;
