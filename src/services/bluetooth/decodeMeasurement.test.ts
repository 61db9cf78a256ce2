import {measurementValuesSchema} from '@chartwren/domain';
import fc from 'fast-check';
import {
  buildBloodPressurePacket,
  buildGlucosePacket,
  buildWeightPacket,
  encodeMgPerDl,
  encodeSfloat,
} from '../../../dev/bluetooth/packets';
import {decodeMeasurement} from './decodeMeasurement';

const TIME = Date.parse('2027-02-10T09:30:15Z');
const SFLOAT_NAN = 0x07ff;

describe('blood pressure', () => {
  const decodeBytes = (bytes, deviceName) =>
    decodeMeasurement({characteristic: '2a35', bytes, deviceName});
  const decodeValues = values =>
    decodeBytes(
      buildBloodPressurePacket(
        {systolic: 128, diastolic: 82, pulse: 70, ...values},
        TIME,
      ),
    );

  it('reads little-endian fields in profile order', () => {
    const bytes = Buffer.from(
      '1e' +
        '8700' +
        '5500' +
        '0000' +
        'eb07020a091e0f' +
        '4800' +
        '01' +
        '0000',
      'hex',
    );

    expect(decodeBytes(bytes)).toMatchObject({
      outcome: 'reading',
      systolic: 135,
      diastolic: 85,
      pulse: 72,
      time: TIME,
    });
  });

  it('converts kPa to mmHg', () => {
    const values = {
      isKilopascals: true,
      systolic: encodeSfloat(180, -1),
      diastolic: encodeSfloat(113, -1),
    };

    expect(decodeValues(values)).toMatchObject({systolic: 135, diastolic: 85});
  });

  it('rounds a tie up', () => {
    expect(decodeValues({systolic: encodeSfloat(1205, -1)})).toMatchObject({
      systolic: 121,
    });
  });

  it.each([undefined, SFLOAT_NAN])(
    'keeps a reading whose pulse is %s',
    pulse => {
      expect(decodeValues({pulse})).toMatchObject({
        outcome: 'reading',
        pulse: null,
      });
    },
  );

  it.each([0x0004, 0x0008, 0x0010, 0x8000])(
    'accepts the informative status %d',
    status => {
      expect(decodeValues({status}).outcome).toBe('reading');
    },
  );

  it.each([
    [{status: 0x0001}, 'device_error'],
    [{status: 0x0002}, 'device_error'],
    [{status: 0x0020}, 'device_error'],
    [{status: 0x0001, systolic: SFLOAT_NAN}, 'device_error'],
    [{systolic: SFLOAT_NAN}, 'not_a_number'],
    [{diastolic: 0x0800}, 'not_a_number'],
    [{systolic: 261}, 'out_of_range'],
    [{systolic: 82}, 'out_of_range'],
    [{pulse: 29}, 'out_of_range'],
  ])('discards %j as %s', (values, reason) => {
    expect(decodeValues(values)).toEqual({
      outcome: 'discarded',
      reason,
      time: TIME,
    });
  });

  it.each(['00000000000000', 'eb07021e091e00'])(
    'keeps a reading with the invalid timestamp %s',
    timestamp => {
      const bytes = Buffer.from(`02870055000000${timestamp}`, 'hex');

      expect(decodeBytes(bytes)).toMatchObject({
        outcome: 'reading',
        time: 'invalid',
      });
    },
  );

  it('ignores trailing bytes', () => {
    expect(decodeBytes(Buffer.from('00870055000000ffff', 'hex'))).toMatchObject(
      {systolic: 135, time: 'absent'},
    );
  });

  it('reads the pulse and status of a Beurer BM85 as big-endian', () => {
    const bytes = Buffer.from('14870055000000' + '0048' + '01' + '0004', 'hex');

    expect(decodeBytes(bytes, 'Beurer BM 85')).toMatchObject({
      outcome: 'reading',
      pulse: 72,
    });
  });
});

describe('weight', () => {
  const decodeValues = (values, deviceName) =>
    decodeMeasurement({
      characteristic: '2a9d',
      bytes: buildWeightPacket(values, TIME),
      deviceName,
    });

  it.each([
    [{weight: 68.5}, 68.5],
    [{weight: 4.255}, 4.26],
    [{weight: 150, isPounds: true}, 68.04],
  ])('decodes %j as %d kg', (values, expected) => {
    expect(decodeValues(values)).toMatchObject({
      type: 'weight',
      weight_kg: expected,
      time: TIME,
    });
  });

  it.each([
    [{weight: 0xffff / 200}, 'device_error'],
    [{weight: 0xffff / 100, isPounds: true}, 'device_error'],
    [{weight: 0.4}, 'out_of_range'],
    [{weight: 70, vendorFlags: 0x08}, 'malformed'],
  ])('discards %j as %s', (values, reason) => {
    expect(decodeValues(values)).toMatchObject({outcome: 'discarded', reason});
  });

  it('discards every packet of a Renpho scale', () => {
    expect(decodeValues({weight: 9.49}, 'Renpho-Scale')).toMatchObject({
      reason: 'unsupported',
    });
  });

  it.each([
    [0x20, 'reading'],
    [0x00, 'discarded'],
    [0xa0, 'discarded'],
  ])(
    'gives a Mi Scale packet with vendor flags %d the outcome %s',
    (vendorFlags, expected) => {
      expect(decodeValues({weight: 70, vendorFlags}, 'MI_SCALE').outcome).toBe(
        expected,
      );
    },
  );
});

describe('glucose', () => {
  const decodeValues = values =>
    decodeMeasurement({
      characteristic: '2a18',
      bytes: buildGlucosePacket(
        {concentration: encodeMgPerDl(100), ...values},
        TIME,
      ),
    });

  it('converts mg/dL to mmol/L', () => {
    expect(decodeValues({})).toMatchObject({
      type: 'glucose',
      glucose_mmol: 5.6,
    });
  });

  it('rounds a tie in mol/L up', () => {
    expect(
      decodeValues({
        concentration: encodeSfloat(555, -5),
        isMolesPerLiter: true,
      }),
    ).toMatchObject({glucose_mmol: 5.6});
  });

  it('adds a negative time offset to the base time', () => {
    expect(decodeValues({offsetMinutes: -90}).time).toBe(
      Date.parse('2027-02-10T08:00:15Z'),
    );
  });

  it('keeps the value but not the time after a time fault', () => {
    expect(decodeValues({status: 0x0800})).toMatchObject({
      glucose_mmol: 5.6,
      time: 'invalid',
    });
  });

  it('accepts a reading with a low battery', () => {
    expect(decodeValues({status: 0x0001}).outcome).toBe('reading');
  });

  it.each([1, 2, 3, 4, 7, 8, 9, 10])(
    'discards a reading with status bit %d',
    bitIndex => {
      expect(decodeValues({status: 1 << bitIndex})).toMatchObject({
        reason: 'device_error',
      });
    },
  );

  it.each([
    [{sample: 0xfa}, 'control_solution'],
    [{sample: 0x41, status: 0x0002}, 'control_solution'],
    [{status: 0x0020}, 'too_high'],
    [{concentration: 0x07fe}, 'too_high'],
    [{status: 0x0040}, 'too_low'],
    [{concentration: 0x0802}, 'too_low'],
    [{concentration: undefined}, 'unsupported'],
    [{concentration: SFLOAT_NAN}, 'not_a_number'],
    [{concentration: encodeMgPerDl(700)}, 'out_of_range'],
  ])('discards %j as %s', (values, reason) => {
    expect(decodeValues(values)).toEqual({
      outcome: 'discarded',
      reason,
      time: TIME,
    });
  });
});

it('returns a valid reading or a discard reason for any bytes', () => {
  const packets = fc.record({
    characteristic: fc.constantFrom('2a35', '2a9d', '2a18'),
    bytes: fc.uint8Array({maxLength: 24, size: 'max'}),
    deviceName: fc.constantFrom(null, 'BM85', 'MI SCALE2', 'Renpho'),
  });

  fc.assert(
    fc.property(packets, packet => {
      const result = decodeMeasurement(packet);
      expect(measurementValuesSchema.safeParse(result).success).toBe(
        result.outcome === 'reading',
      );
    }),
    {seed: 1810, numRuns: 5_000},
  );
});
