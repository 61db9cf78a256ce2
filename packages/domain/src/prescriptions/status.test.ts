import {getCourseEndDate, isPrescriptionActive} from './status';

const weekCourse = {
  start_date: '2027-01-08',
  duration_days: 7,
  status: 'active',
  entered_in_error: false,
} as const;

describe('getCourseEndDate', () => {
  it('counts the start date as the first day', () => {
    expect(getCourseEndDate(weekCourse)).toBe('2027-01-14');
  });
});

describe('isPrescriptionActive', () => {
  it('is true on the last day of the duration', () => {
    expect(isPrescriptionActive(weekCourse, '2027-01-14')).toBe(true);
  });

  it('is false on the day after the duration', () => {
    expect(isPrescriptionActive(weekCourse, '2027-01-15')).toBe(false);
  });

  it('stays true without a duration', () => {
    const ongoing = {...weekCourse, duration_days: null};

    expect(isPrescriptionActive(ongoing, '2040-01-01')).toBe(true);
  });

  it('is false for a stopped prescription', () => {
    const stopped = {...weekCourse, status: 'ended'} as const;

    expect(isPrescriptionActive(stopped, '2027-01-08')).toBe(false);
  });

  it('is false for a prescription entered in error', () => {
    const erroneous = {...weekCourse, entered_in_error: true};

    expect(isPrescriptionActive(erroneous, '2027-01-08')).toBe(false);
  });
});
