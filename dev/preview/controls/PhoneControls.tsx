import type {ReactElement} from 'react';
import {AUTHENTICATION_RESULTS} from '../../fakes';
import type {PreviewServices} from '../services/createPreviewServices';
import {
  DATABASE_FAULTS,
  getDatabaseFault,
  injectDatabaseFault,
} from '../services/databaseFaults';
import type {PhoneStorage} from '../services/PhoneStorage';
import {CheckboxControl} from './CheckboxControl';
import {SelectControl} from './SelectControl';

interface Props {
  services: PreviewServices;
  storage: PhoneStorage;
}

export function PhoneControls({services, storage}: Props): ReactElement {
  const {network, appState, deviceAuthentication} = services;

  const setAirplaneMode = (isOn: boolean): void => {
    storage.setFlag('airplaneMode', isOn);
    network.setAirplaneMode(isOn);
  };

  const resetPhone = async (): Promise<void> => {
    services.database.closeConnections();
    await storage.clear();
    window.location.reload();
  };

  return (
    <fieldset>
      <legend>Phone {storage.phoneId}</legend>
      <CheckboxControl
        label="Airplane mode"
        defaultValue={storage.getFlag('airplaneMode') ?? false}
        onChange={setAirplaneMode}
      />
      <CheckboxControl
        label="App in background"
        defaultValue={false}
        onChange={isOn => appState.setStatus(isOn ? 'background' : 'active')}
      />
      <SelectControl
        label="Unlock result"
        options={AUTHENTICATION_RESULTS}
        defaultValue={deviceAuthentication.result}
        onChange={result => {
          storage.setItem('authenticationResult', result);
          deviceAuthentication.result = result;
        }}
      />
      <SelectControl
        label="Database fault"
        options={DATABASE_FAULTS}
        defaultValue={getDatabaseFault(storage)}
        onChange={fault => {
          storage.setItem('databaseFault', fault);
          injectDatabaseFault(services.database, fault);
        }}
      />
      <button onClick={() => window.location.reload()}>Restart app</button>
      <button onClick={resetPhone}>Reset phone</button>
    </fieldset>
  );
}
