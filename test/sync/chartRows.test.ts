import {buildMeasurement} from '../factories';
import {failRequests, interceptRequests} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';

const {createPhone, startPhone, seedRows, seedChart} = setUpSyncTests();

describe('a downloaded chart', () => {
  it('has its texts unchanged', async () => {
    const notes = '"Dry" cough\\n\n\t\u0001 أحمد 🙂 \u2028 {"a":[1]}';
    const {visits: visit} = await seedChart();
    await seedRows({visits: [{...visit, notes, complaint: '007'}]});

    const phone = await startPhone();

    expect(await phone.listRows('visits')).toMatchObject([
      {notes, complaint: '007'},
    ]);
  });

  it('has its decimals unchanged', async () => {
    const {patients: patient} = await seedChart();
    const measurement = buildMeasurement({
      patient_id: patient.id,
      type: 'weight',
      weight_kg: 72.35,
    });
    await seedRows({measurements: [measurement]});

    const phone = await startPhone();

    expect(await phone.findRow('measurements', measurement.id)).toMatchObject({
      weight_kg: 72.35,
    });
  });

  it('ignores a column that the phone does not know', async () => {
    const {visits: visit} = await seedChart();
    const phone = await createPhone();
    interceptRequests(phone, '/charts', async (_request, send) => {
      const response = await send();
      const reply = JSON.parse(response.data);
      reply.columns.visits.unshift('room');
      reply.visits[0].unshift('2B');
      return {...response, data: JSON.stringify(reply)};
    });

    await phone.start();

    expect(await phone.listRows('visits')).toEqual([
      {...visit, synced_at: expect.any(String)},
    ]);
  });

  it('has null in a column that the server does not know', async () => {
    await seedChart();
    const phone = await createPhone();
    interceptRequests(phone, '/charts', async (_request, send) => {
      const response = await send();
      return {...response, data: response.data.replace('"pulse"', '"rate"')};
    });

    await phone.start();

    expect(await phone.listRows('measurements')).toMatchObject([{pulse: null}]);
  });

  it('keeps a pending edit of one of its rows', async () => {
    const {appointments: appointment} = await seedChart();
    const phone = await createPhone();
    const allowCharts = failRequests(phone, '/charts');
    failRequests(phone, '/sync/push');
    await phone.start();
    await phone.updateRow('appointments', appointment.id, {reason: 'Rash'});
    allowCharts();

    await phone.sync.syncNow();

    expect(await phone.listRows('visits')).toHaveLength(1);
    expect(await phone.listRows('appointments')).toMatchObject([
      {reason: 'Rash'},
    ]);
  });
});
