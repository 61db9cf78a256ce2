import {MEASUREMENT_LIMITS} from '../limits';
import type {MeasurementType} from '../rows';
import {roundToDecimals} from '../text';

export const GLUCOSE_UNITS = ['mmol/L', 'mg/dL'] as const;

export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

export const GLUCOSE_MG_DL_PER_MMOL = 18.016;

/** Unit symbols are the same in every language. */
export function getMeasurementUnit(
  type: MeasurementType,
  glucoseUnit: GlucoseUnit,
): string {
  return {bp: 'mmHg', weight: 'kg', glucose: glucoseUnit}[type];
}

/** Rounds a weight in kg or a glucose value in mmol/L to its stored precision. */
export function roundMeasurementValue(value: number): number {
  return roundToDecimals(value, 2);
}

/** Converts `value` in `unit` to the stored `glucose_mmol`. */
export function toGlucoseMmol(value: number, unit: GlucoseUnit): number {
  return roundMeasurementValue(
    unit === 'mg/dL' ? value / GLUCOSE_MG_DL_PER_MMOL : value,
  );
}

/** Converts `glucoseMmol` to `unit`, rounded as a meter displays it. */
export function fromGlucoseMmol(
  glucoseMmol: number,
  unit: GlucoseUnit,
): number {
  return unit === 'mg/dL'
    ? Math.round(glucoseMmol * GLUCOSE_MG_DL_PER_MMOL)
    : roundToDecimals(glucoseMmol, 1);
}

/** Returns the lowest and highest accepted glucose values in `unit`. */
export function getGlucoseLimits(unit: GlucoseUnit): {
  min: number;
  max: number;
} {
  const {min, max} = MEASUREMENT_LIMITS.glucose_mmol;
  return unit === 'mg/dL'
    ? {
        min: fromGlucoseMmol(min, unit),
        max: Math.floor(max * GLUCOSE_MG_DL_PER_MMOL),
      }
    : {min, max};
}
