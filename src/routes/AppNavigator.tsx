import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {TakeReadingScreen} from '../screens/Devices/TakeReadingScreen';
import {EditPatientScreen} from '../screens/Patients/EditPatientScreen';
import {MeasurementsScreen} from '../screens/Patients/MeasurementsScreen';
import {NewPatientScreen} from '../screens/Patients/NewPatientScreen';
import {PatientChartScreen} from '../screens/Patients/PatientChartScreen';
import {PatientHistoryScreen} from '../screens/Patients/PatientHistoryScreen';
import {PatientsScreen} from '../screens/Patients/PatientsScreen';
import {AppointmentScreen} from '../screens/Schedule/AppointmentScreen';
import {BookingScreen} from '../screens/Schedule/BookingScreen';
import {TodayScreen} from '../screens/Schedule/TodayScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {StaffScreen} from '../screens/Staff/StaffScreen';
import {SyncStatusScreen} from '../screens/Sync/SyncStatusScreen';
import {ImageViewerScreen} from '../screens/Visit/ImageViewerScreen';
import {NewPrescriptionScreen} from '../screens/Visit/NewPrescriptionScreen';
import {VisitScreen} from '../screens/Visit/VisitScreen';
import {renderScreenLayout} from './ScreenLayout';
import type {AppStackParamList} from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function AppNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="Patients" component={PatientsScreen} />
      <Stack.Screen name="NewPatient" component={NewPatientScreen} />
      <Stack.Screen name="EditPatient" component={EditPatientScreen} />
      <Stack.Screen name="PatientChart" component={PatientChartScreen} />
      <Stack.Screen name="Measurements" component={MeasurementsScreen} />
      <Stack.Screen name="PatientHistory" component={PatientHistoryScreen} />
      <Stack.Screen name="Visit" component={VisitScreen} />
      <Stack.Screen name="NewPrescription" component={NewPrescriptionScreen} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerScreen}
        // From iOS 26, dragging the image would otherwise start the back swipe.
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen name="TakeReading" component={TakeReadingScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
