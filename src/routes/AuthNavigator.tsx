import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CreateAccountScreen} from '../screens/Auth/CreateAccountScreen';
import {ResetPasswordScreen} from '../screens/Auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {renderScreenLayout} from './ScreenLayout';
import type {AuthStackParamList} from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
