import {appointmentStatusSchema} from '../rows';
import {canChangeStatus, canReschedule} from './status';

const STATUSES = appointmentStatusSchema.options;

it('allows exactly four status transitions', () => {
  const transitions = STATUSES.flatMap(from =>
    STATUSES.filter(to => canChangeStatus(from, to)).map(to => [from, to]),
  );

  expect(transitions).toEqual([
    ['scheduled', 'in_progress'],
    ['scheduled', 'cancelled'],
    ['scheduled', 'no_show'],
    ['in_progress', 'done'],
  ]);
});

it('allows rescheduling only while scheduled', () => {
  expect(STATUSES.filter(canReschedule)).toEqual(['scheduled']);
});
