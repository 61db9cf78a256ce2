import {AppointmentRepository} from './repositories/AppointmentRepository';
import {AttachmentRepository} from './repositories/AttachmentRepository';
import {ClinicRepository} from './repositories/ClinicRepository';
import {ConflictRepository} from './repositories/ConflictRepository';
import {DeviceRepository} from './repositories/DeviceRepository';
import {MeasurementRepository} from './repositories/MeasurementRepository';
import {PatientRepository} from './repositories/PatientRepository';
import {PendingChangeRepository} from './repositories/PendingChangeRepository';
import {PrescriptionRepository} from './repositories/PrescriptionRepository';
import {ReadingRepository} from './repositories/ReadingRepository';
import type {RepositoryContext} from './repositories/Repository';
import {SettingsRepository} from './repositories/SettingsRepository';
import {StaffRepository} from './repositories/StaffRepository';
import {TypedTextRepository} from './repositories/TypedTextRepository';
import {VisitRepository} from './repositories/VisitRepository';

export interface Repositories {
  clinic: ClinicRepository;
  staff: StaffRepository;
  patients: PatientRepository;
  appointments: AppointmentRepository;
  visits: VisitRepository;
  typedTexts: TypedTextRepository;
  prescriptions: PrescriptionRepository;
  measurements: MeasurementRepository;
  attachments: AttachmentRepository;
  devices: DeviceRepository;
  readings: ReadingRepository;
  settings: SettingsRepository;
  pendingChanges: PendingChangeRepository;
  conflicts: ConflictRepository;
}

export function createRepositories(context: RepositoryContext): Repositories {
  return {
    clinic: new ClinicRepository(context),
    staff: new StaffRepository(context),
    patients: new PatientRepository(context),
    appointments: new AppointmentRepository(context),
    visits: new VisitRepository(context),
    typedTexts: new TypedTextRepository(context),
    prescriptions: new PrescriptionRepository(context),
    measurements: new MeasurementRepository(context),
    attachments: new AttachmentRepository(context),
    devices: new DeviceRepository(context),
    readings: new ReadingRepository(context),
    settings: new SettingsRepository(context),
    pendingChanges: new PendingChangeRepository(context),
    conflicts: new ConflictRepository(context),
  };
}
