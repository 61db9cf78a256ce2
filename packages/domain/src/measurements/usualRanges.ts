import {isAdult} from '../patients';
import type {Measurement, MeasurementValues} from '../rows';
import {toClinicDate, type CalendarDate} from '../time';
import {fromGlucoseMmol} from './units';

type RangeLevel = 'low' | 'high';

interface RangeFlag {
  vital: 'bp' | 'pulse' | 'glucose';
  level: RangeLevel;
}

/** Inclusive ranges. docs/vital-ranges.md has their sources. */
export const USUAL_ADULT_RANGES = {
  systolic: {min: 90, max: 139},
  diastolic: {min: 60, max: 89},
  pulse: {min: 60, max: 100},
  glucose_mmol: {min: 3.9, max: 7.7},
} as const;

function getLevel(
  field: keyof typeof USUAL_ADULT_RANGES,
  value: number | null,
): RangeLevel | null {
  const {min, max} = USUAL_ADULT_RANGES[field];
  if (value === null || (value >= min && value <= max)) {
    return null;
  }
  return value < min ? 'low' : 'high';
}

/** A high systolic value with a low diastolic one counts as high. */
function getPressureLevel(values: MeasurementValues): RangeLevel | null {
  return (
    getLevel('systolic', values.systolic) ??
    getLevel('diastolic', values.diastolic)
  );
}

/** Compares the displayed value, so that two equal displays get equal flags. */
function getGlucoseLevel({glucose_mmol}: MeasurementValues): RangeLevel | null {
  return glucose_mmol === null
    ? null
    : getLevel('glucose_mmol', fromGlucoseMmol(glucose_mmol, 'mmol/L'));
}

/**
 * Returns a flag for each vital of `measurement` outside the usual adult range,
 * and none if the patient was a child when it was taken.
 */
export function listRangeFlags(
  measurement: MeasurementValues & Pick<Measurement, 'measured_at'>,
  birthDate: CalendarDate,
  timezone: string,
): RangeFlag[] {
  if (!isAdult(birthDate, toClinicDate(measurement.measured_at, timezone))) {
    return [];
  }
  const levels = [
    {vital: 'bp', level: getPressureLevel(measurement)},
    {vital: 'pulse', level: getLevel('pulse', measurement.pulse)},
    {vital: 'glucose', level: getGlucoseLevel(measurement)},
  ];
  return levels.filter((flag): flag is RangeFlag => flag.level !== null);
}
