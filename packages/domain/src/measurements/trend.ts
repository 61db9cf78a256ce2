import type {Measurement, MeasurementValues} from '../rows';
import {fromGlucoseMmol, type GlucoseUnit} from './units';

/** Both coordinates run from 0 to 1: `x` with time, and `y` from `min` to `max`. */
export interface TrendPoint {
  x: number;
  y: number;
}

export interface Trend {
  /** Oldest point first. Blood pressure has two lines: systolic and diastolic. */
  lines: TrendPoint[][];
  /** The bounds of the value axis, in the displayed unit. */
  min: number;
  max: number;
}

type Reading = MeasurementValues & Pick<Measurement, 'measured_at'>;

function listPlottedValues(
  reading: Reading,
  glucoseUnit: GlucoseUnit,
): number[] {
  const {systolic, diastolic, weight_kg, glucose_mmol} = reading;
  const glucose =
    glucose_mmol === null ? null : fromGlucoseMmol(glucose_mmol, glucoseUnit);
  return [systolic, diastolic, weight_kg, glucose].filter(
    value => value !== null,
  );
}

/** An axis spans at least one step, so a trivial change is not drawn as a steep one. */
function getAxisStep({type}: Reading, glucoseUnit: GlucoseUnit): number {
  return type === 'bp' || (type === 'glucose' && glucoseUnit === 'mg/dL')
    ? 20
    : 2;
}

/** Scales one or more `readings` of one type, newest first, for drawing. */
export function buildTrend(
  readings: Reading[],
  glucoseUnit: GlucoseUnit,
): Trend {
  const oldestFirst = [...readings].reverse();
  const times = oldestFirst.map(reading => Date.parse(reading.measured_at));
  const valueRows = oldestFirst.map(reading =>
    listPlottedValues(reading, glucoseUnit),
  );
  const durationMs = times[times.length - 1] - times[0];
  const step = getAxisStep(readings[0], glucoseUnit);
  const min = Math.floor(Math.min(...valueRows.flat()) / step) * step;
  const max = Math.max(
    min + step,
    Math.ceil(Math.max(...valueRows.flat()) / step) * step,
  );
  const lines = valueRows[0].map((_, lineIndex) =>
    valueRows.map((values, index) => ({
      x: durationMs === 0 ? 1 : (times[index] - times[0]) / durationMs,
      y: (values[lineIndex] - min) / (max - min),
    })),
  );
  return {lines, min, max};
}
