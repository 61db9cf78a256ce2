import {decodeDeviceTime, encodeCurrentTime} from './deviceTime';

it('encodes Sunday as weekday 7 in the Current Time characteristic', () => {
  const bytes = encodeCurrentTime(Date.parse('2027-02-14T09:30:15Z'));

  expect(Buffer.from(bytes).toString('hex')).toBe('eb07020e091e0f070000');
});

it('returns null for a truncated time', () => {
  expect(decodeDeviceTime(Uint8Array.of(0xeb, 0x07, 2, 14))).toBeNull();
});
