import type {CalendarDate, MeasurementType, TimeRange} from '@chartwren/domain';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AuthStackParamList = {
  SignIn: undefined;
  CreateAccount: {email?: string} | undefined;
  ResetPassword: {email?: string} | undefined;
};

/** Initial values of the booking form. */
export type BookingParams = {
  date?: CalendarDate;
  /** The tapped gap, which limits the initial time and length. */
  gap?: TimeRange;
  staffId?: string;
  patientId?: string;
  reason?: string;
};

export type ChartTab = 'summary' | 'visits' | 'prescriptions' | 'files';

export type AppStackParamList = {
  Today: undefined;
  Booking: BookingParams;
  Appointment: {appointmentId: string};
  Patients: undefined;
  /** With `returnToBooking`, the patient is passed back to the booking form. */
  NewPatient: {initialName?: string; returnToBooking?: boolean} | undefined;
  EditPatient: {patientId: string};
  PatientChart: {patientId: string; tab?: ChartTab};
  Measurements: {patientId: string; type: MeasurementType};
  PatientHistory: {patientId: string};
  Visit: {visitId: string};
  NewPrescription: {visitId: string};
  ImageViewer: {attachmentId: string};
  /** `visitId` is set only when opened from a visit, `patientId` from a visit or a chart. */
  TakeReading: {patientId?: string; visitId?: string};
  Devices: undefined;
  SyncStatus: undefined;
  Staff: undefined;
  Settings: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  NativeStackScreenProps<AuthStackParamList, Name>;

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<AppStackParamList>;
