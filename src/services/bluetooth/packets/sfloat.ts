/** An IEEE 11073 SFLOAT: a 4-bit exponent above a 12-bit mantissa, both signed. */
export type Sfloat = number;

export const SFLOAT_POSITIVE_INFINITY = 0x07fe;
export const SFLOAT_NEGATIVE_INFINITY = 0x0802;

/** The range between the infinities holds NaN, NRes and a reserved value. */
export function isSpecialSfloat(sfloat: Sfloat): boolean {
  return (
    sfloat >= SFLOAT_POSITIVE_INFINITY && sfloat <= SFLOAT_NEGATIVE_INFINITY
  );
}

/** Returns the value of `sfloat` times 10 to the power of `decimalShift`. */
export function scaleSfloat(sfloat: Sfloat, decimalShift = 0): number {
  const mantissa = (sfloat << 20) >> 20;
  const exponent = ((sfloat << 16) >> 28) + decimalShift;
  // Dividing by an integer keeps a tie such as 120.5 exact, unlike multiplying by 0.1.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}
