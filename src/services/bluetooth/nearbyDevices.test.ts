import {addNearbyDevice} from './nearbyDevices';
import {expandUuid} from './profiles';

const advertisement = {
  deviceId: 'AA:01',
  name: null,
  serviceUuids: [expandUuid('181d')],
};

it('takes the device type from the advertised service', () => {
  expect(addNearbyDevice([], advertisement)).toEqual([
    {id: 'AA:01', type: 'scale', advertised_name: null},
  ]);
});

it('takes the name from a later advertisement, without its padding', () => {
  const devices = addNearbyDevice([], advertisement);

  expect(
    addNearbyDevice(devices, {...advertisement, name: 'BF105\0\0'}),
  ).toMatchObject([{advertised_name: 'BF105'}]);
});

it('returns the same list for a repeated advertisement', () => {
  const devices = addNearbyDevice([], advertisement);

  expect(addNearbyDevice(devices, advertisement)).toBe(devices);
});
