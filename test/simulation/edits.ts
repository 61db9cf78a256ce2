import {randomBytes} from 'node:crypto';
import {
  measurementTypeSchema,
  measurementValuesSchema,
  type Appointment,
} from '@chartwren/domain';
import {CHUNK_BYTES} from '../../src/services/files/ChunkStore';
import {buildMeasurement} from '../factories';
import {createRowAction, createUniqueText, pickTimeRange} from './editSupport';
import type {SimulationAction} from './simulationState';

const isScheduled = (appointment: Appointment) =>
  appointment.status === 'scheduled';

const PATIENT_EDITS: Record<string, SimulationAction> = {
  createPatient: {
    weight: 2,
    run: (simulation, {repositories}) =>
      repositories.patients.create({
        full_name: createUniqueText(simulation),
        birth_date: '1984-03-01',
        sex: 'unknown',
        phone: null,
        record_number: null,
        allergies: [],
        no_known_allergies: false,
        conditions: [],
      }),
  },
  editPhoneNumber: createRowAction({
    weight: 3,
    table: 'patients',
    run: (patient, {repositories}, simulation) =>
      repositories.patients.update(patient, {
        ...patient,
        phone: createUniqueText(simulation),
      }),
  }),
  addAllergy: createRowAction({
    weight: 5,
    table: 'patients',
    run: (patient, {repositories}, simulation) =>
      repositories.patients.update(patient, {
        ...patient,
        allergies: [...patient.allergies, createUniqueText(simulation)],
      }),
  }),
  removeAllergy: createRowAction({
    weight: 1,
    table: 'patients',
    isEligible: patient => patient.allergies.length > 0,
    run: (patient, {repositories}) =>
      repositories.patients.update(patient, {
        ...patient,
        allergies: patient.allergies.slice(1),
      }),
  }),
  deletePatient: createRowAction({
    weight: 3,
    table: 'patients',
    run: async ({id}, {repositories: {patients}}) => {
      if ((await patients.findDeletionBlocker(id)) === null) {
        await patients.delete(id);
      }
    },
  }),
};

const APPOINTMENT_EDITS: Record<string, SimulationAction> = {
  bookAppointment: createRowAction({
    weight: 3,
    table: 'patients',
    run: ({id}, {repositories, staffId}, simulation) =>
      repositories.appointments.book(id, {
        ...pickTimeRange(simulation),
        staff_id: staffId,
        reason: createUniqueText(simulation),
      }),
  }),
  editReason: createRowAction({
    weight: 3,
    table: 'appointments',
    run: ({id}, {repositories}, simulation) =>
      repositories.appointments.updateReason(id, createUniqueText(simulation)),
  }),
  rescheduleAppointment: createRowAction({
    weight: 2,
    table: 'appointments',
    isEligible: isScheduled,
    run: ({id}, {repositories}, simulation) =>
      repositories.appointments.reschedule(id, pickTimeRange(simulation)),
  }),
  changeStatus: createRowAction({
    weight: 2,
    table: 'appointments',
    isEligible: isScheduled,
    run: ({id}, {repositories}, {random}) =>
      repositories.appointments.changeStatus(
        id,
        random.pickBoolean() ? 'cancelled' : 'no_show',
      ),
  }),
  startVisit: createRowAction({
    weight: 2,
    table: 'appointments',
    isEligible: isScheduled,
    run: ({id}, {repositories}) => repositories.visits.startForAppointment(id),
  }),
};

const CHART_EDITS: Record<string, SimulationAction> = {
  startWalkIn: createRowAction({
    weight: 1,
    table: 'patients',
    run: ({id}, {repositories}) => repositories.visits.startWalkIn(id, ''),
  }),
  completeVisit: createRowAction({
    weight: 2,
    table: 'visits',
    isEligible: visit => visit.ended_at === null,
    run: ({id}, {repositories}) => repositories.visits.complete(id),
  }),
  editNotes: createRowAction({
    weight: 4,
    table: 'visits',
    run: (visit, {repositories}, simulation) =>
      repositories.typedTexts.saveText(visit.id, {
        field: 'notes',
        text: createUniqueText(simulation),
        baseText: visit.notes,
      }),
  }),
  addPrescription: createRowAction({
    weight: 2,
    table: 'visits',
    run: ({id}, {repositories}, simulation) =>
      repositories.prescriptions.create({
        visit_id: id,
        drug: createUniqueText(simulation),
        dose: '5 mg',
        frequency: 'Once daily',
        duration_days: null,
        start_date: '2027-03-07',
      }),
  }),
  stopPrescription: createRowAction({
    weight: 1,
    table: 'prescriptions',
    run: ({id}, {repositories}) => repositories.prescriptions.stop(id),
  }),
  addMeasurement: createRowAction({
    weight: 2,
    table: 'patients',
    run: ({id}, {repositories}, {random}) =>
      repositories.measurements.createManual({
        ...measurementValuesSchema.parse(
          buildMeasurement({
            type: random.pickItem(measurementTypeSchema.options),
          }),
        ),
        patient_id: id,
        visit_id: null,
      }),
  }),
  markMeasurementEnteredInError: createRowAction({
    weight: 1,
    table: 'measurements',
    run: ({id}, {repositories}) =>
      repositories.measurements.markEnteredInError(id),
  }),
  attachFile: createRowAction({
    weight: 4,
    table: 'visits',
    run: async (visit, phone, {random, attachedFiles}) => {
      const bytes = randomBytes(random.pickItem([1, 1_000, CHUNK_BYTES + 1]));
      const {id} = await phone.attachFile(visit.id, bytes);
      attachedFiles.set(id, bytes);
    },
  }),
  markAttachmentEnteredInError: createRowAction({
    weight: 1,
    table: 'attachments',
    run: ({id}, {repositories}) =>
      repositories.attachments.markEnteredInError(id),
  }),
};

export const EDITS = {...PATIENT_EDITS, ...APPOINTMENT_EDITS, ...CHART_EDITS};
