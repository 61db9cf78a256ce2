import {DAY_MS} from '@chartwren/domain';
import type {ReactElement} from 'react';
import type {FakeBluetoothAdapter} from '../../bluetooth/FakeBluetoothAdapter';
import type {FakeDevice} from '../../bluetooth/FakeDevice';
import {
  encodeMgPerDl,
  type BloodPressureValues,
  type GlucoseValues,
  type WeightValues,
} from '../../bluetooth/packets';
import type {FakeAppState} from '../../fakes/FakeAppState';
import type {FakePermissions} from '../../fakes/FakePermissions';
import {CheckboxControl} from './CheckboxControl';

const STORED_RECORD_AGES_MS = [3 * DAY_MS, 2 * DAY_MS, DAY_MS];
const LOOSE_CUFF_STATUS = 0x0002;
const GLUCOSE_TOO_HIGH_STATUS = 0x0020;

function getRandomInteger(min: number, max: number): number {
  return min + Math.floor(Math.random() * (max - min + 1));
}

type DeviceControlsProps<Values> = {
  device: FakeDevice & {
    takeMeasurement(values: Values): void;
    storeRecord(values: Values, ageMs: number): void;
  };
  createValues: () => Values;
  fault: Partial<Values>;
};

function DeviceControls<Values>({
  device,
  createValues,
  fault,
}: DeviceControlsProps<Values>): ReactElement {
  function sendHistory(): void {
    STORED_RECORD_AGES_MS.forEach(ageMs =>
      device.storeRecord(createValues(), ageMs),
    );
    device.startAdvertising();
  }

  return (
    <fieldset>
      <legend>{device.name}</legend>
      <button onClick={() => device.startAdvertising()}>Pairing mode</button>
      <button onClick={() => device.takeMeasurement(createValues())}>
        Reading
      </button>
      <button
        onClick={() => device.takeMeasurement({...createValues(), ...fault})}>
        Faulty reading
      </button>
      <button onClick={sendHistory}>Stored history</button>
      <button onClick={() => device.disconnect()}>Disconnect</button>
    </fieldset>
  );
}

type Props = {
  bluetooth: FakeBluetoothAdapter;
  permissions: FakePermissions;
  appState: FakeAppState;
};

export function BluetoothControls({
  bluetooth,
  permissions,
  appState,
}: Props): ReactElement {
  function changePower(isChecked: boolean): void {
    bluetooth.setState(isChecked ? 'PoweredOff' : 'PoweredOn');
  }

  function changePermission(isChecked: boolean): void {
    // On a phone, the user leaves the app to change a permission.
    appState.setStatus('background');
    permissions.statuses.bluetooth = isChecked ? 'blocked' : 'granted';
    appState.setStatus('active');
  }

  return (
    <>
      <fieldset>
        <legend>Bluetooth</legend>
        <CheckboxControl
          label="Bluetooth off"
          defaultValue={false}
          onChange={changePower}
        />
        <CheckboxControl
          label="Permission denied"
          defaultValue={false}
          onChange={changePermission}
        />
      </fieldset>
      <DeviceControls<BloodPressureValues>
        device={bluetooth.monitor}
        createValues={() => ({
          systolic: getRandomInteger(112, 158),
          diastolic: getRandomInteger(68, 96),
          pulse: getRandomInteger(58, 92),
        })}
        fault={{status: LOOSE_CUFF_STATUS}}
      />
      <DeviceControls<WeightValues>
        device={bluetooth.scale}
        createValues={() => ({weight: getRandomInteger(680, 740) / 10})}
        fault={{weight: 320}}
      />
      <DeviceControls<GlucoseValues>
        device={bluetooth.meter}
        createValues={() => ({
          concentration: encodeMgPerDl(getRandomInteger(80, 160)),
        })}
        fault={{status: GLUCOSE_TOO_HIGH_STATUS}}
      />
    </>
  );
}
