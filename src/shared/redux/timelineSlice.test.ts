import {dateSelected, timelineLoaded, timelineSlice} from './timelineSlice';

function buildLoadedAction(selectedDate: string) {
  return timelineLoaded({selectedDate, appointments: [], filterStaffId: null});
}

it('ignores a read that ends after another date was selected', () => {
  const actions = [
    dateSelected('2027-02-10'),
    dateSelected('2027-02-11'),
    buildLoadedAction('2027-02-10'),
  ];

  const state = actions.reduce(
    timelineSlice.reducer,
    timelineSlice.getInitialState(),
  );

  expect(state).toMatchObject({selectedDate: '2027-02-11', appointments: null});
});

it('never holds the appointments of one date under another', () => {
  const actions = [
    dateSelected('2027-02-10'),
    buildLoadedAction('2027-02-10'),
    dateSelected('2027-02-11'),
  ];

  const state = actions.reduce(
    timelineSlice.reducer,
    timelineSlice.getInitialState(),
  );

  expect(state.appointments).toBeNull();
});
