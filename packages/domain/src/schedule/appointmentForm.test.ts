import {buildAppointment} from '../../../../test/factories';
import {
  appointmentFormSchema,
  fromAppointmentForm,
  toAppointmentForm,
} from './appointmentForm';

const appointment = buildAppointment({starts_at: '2027-02-10T03:15:00.000Z'});
const form = toAppointmentForm(appointment, 'Asia/Kathmandu');

describe('the appointment form', () => {
  it('shows the date and time of the clinic', () => {
    expect(form).toMatchObject({
      date: '2027-02-10',
      time: '09:00',
      minutes: '30',
    });
  });

  it('stores the time of the clinic in UTC', () => {
    const details = fromAppointmentForm(
      appointmentFormSchema.parse({...form, date: '2027-02-11'}),
      'Asia/Kathmandu',
    );

    expect(details).toMatchObject({
      starts_at: '2027-02-11T03:15:00.000Z',
      ends_at: '2027-02-11T03:45:00.000Z',
    });
  });

  it.each(['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'])(
    'keeps the unedited start %s, which Berlin shows as 02:30',
    starts_at => {
      const input = toAppointmentForm(
        buildAppointment({starts_at}),
        'Europe/Berlin',
      );

      const details = fromAppointmentForm(
        appointmentFormSchema.parse(input),
        'Europe/Berlin',
      );

      expect(details.starts_at).toBe(starts_at);
    },
  );

  it.each([
    ['5', 5],
    [' 480 ', 480],
    ['٢٠', 20],
  ])('accepts a length of "%s"', (minutes, expected) => {
    expect(appointmentFormSchema.parse({...form, minutes}).minutes).toBe(
      expected,
    );
  });

  it.each([
    ['4', 'invalid_duration'],
    ['481', 'invalid_duration'],
    ['7.5', 'not_an_integer'],
    ['', 'not_an_integer'],
  ])('rejects a length of "%s" as %s', (minutes, code) => {
    const {error} = appointmentFormSchema.safeParse({...form, minutes});

    expect(error?.issues).toMatchObject([{path: ['minutes'], message: code}]);
  });
});
