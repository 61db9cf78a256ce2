import {prescriptionFormSchema} from './prescriptionForm';

const values = {
  drug: 'Amoxicillin',
  dose: '500 mg',
  frequency: 'Three times daily',
  duration_days: '7',
};

describe('prescriptionFormSchema', () => {
  it.each(['14', ' 14 ', '١٤', '۱۴', '१४'])(
    'reads the duration %p as 14 days',
    duration_days => {
      const details = prescriptionFormSchema.parse({...values, duration_days});

      expect(details.duration_days).toBe(14);
    },
  );

  it('reads an empty duration as ongoing', () => {
    const details = prescriptionFormSchema.parse({
      ...values,
      duration_days: ' ',
    });

    expect(details.duration_days).toBeNull();
  });

  it.each(['0', '-3', '1,5', '2 weeks', '3651'])(
    'refuses the duration %p',
    duration_days => {
      const {error} = prescriptionFormSchema.safeParse({
        ...values,
        duration_days,
      });

      expect(error?.issues).toMatchObject([
        {path: ['duration_days'], message: 'invalid_day_count'},
      ]);
    },
  );

  it('refuses a blank drug', () => {
    const {error} = prescriptionFormSchema.safeParse({...values, drug: '  '});

    expect(error?.issues).toMatchObject([
      {path: ['drug'], message: 'required'},
    ]);
  });

  it('keeps easily misread notation as typed', () => {
    const details = prescriptionFormSchema.parse({...values, dose: '.5 mg'});

    expect(details.dose).toBe('.5 mg');
  });
});
