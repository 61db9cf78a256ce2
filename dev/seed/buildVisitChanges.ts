import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  addMinutes,
  toClinicDate,
  type Change,
  type Measurement,
  type Visit,
} from '@chartwren/domain';
import {buildInsert} from './buildChange';
import {getSeedId} from './seedIds';
import type {VisitContent} from './types';

type VisitHeader = Partial<Visit> & Pick<Visit, 'id' | 'started_at'>;

export function readSeedFile(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'files', fileName));
}

function listReadings({
  bloodPressure,
  weightKg,
  glucoseMmol,
}: VisitContent): Partial<Measurement>[] {
  const readings: Partial<Measurement>[] = [];
  if (bloodPressure) {
    const [systolic, diastolic, pulse] = bloodPressure;
    readings.push({
      type: 'bp',
      systolic,
      diastolic,
      pulse,
      source: 'device',
      device_name: 'Room 2 monitor',
    });
  }
  if (weightKg) {
    readings.push({
      type: 'weight',
      weight_kg: weightKg,
      source: 'device',
      device_name: 'Hall scale',
    });
  }
  if (glucoseMmol) {
    readings.push({
      type: 'glucose',
      glucose_mmol: glucoseMmol,
      source: 'manual',
    });
  }
  return readings;
}

/** Returns the inserts of a visit and of its readings, prescriptions and files. */
export function buildVisitChanges(
  header: VisitHeader,
  content: VisitContent,
  timezone: string,
): Change[] {
  const {id, patient_id, started_at} = header;
  const {complaint, notes, diagnosis, prescriptions = [], files = []} = content;

  const buildChildInserts = (
    table: Change['table'],
    rows: object[],
  ): Change[] =>
    rows.map((row, index) =>
      buildInsert(
        table,
        getSeedId(id, table, String(index)),
        {...row, patient_id, visit_id: id},
        started_at,
      ),
    );

  return [
    buildInsert(
      'visits',
      id,
      {...header, complaint, notes, diagnosis},
      started_at,
    ),
    ...buildChildInserts(
      'measurements',
      listReadings(content).map(reading => ({
        ...reading,
        measured_at: addMinutes(started_at, 3),
      })),
    ),
    ...buildChildInserts(
      'prescriptions',
      prescriptions.map(prescription => ({
        ...prescription,
        start_date: toClinicDate(started_at, timezone),
        status: 'active',
      })),
    ),
    ...buildChildInserts(
      'attachments',
      files.map(file => ({
        ...file,
        size_bytes: readSeedFile(file.file_name).length,
      })),
    ),
  ];
}
