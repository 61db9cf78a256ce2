import {randomUUID} from 'node:crypto';
import {CHART_TABLES, toRowObjects} from '@chartwren/domain';
import {pushRelatedRows} from '../support/server';
import type {ContractServer} from './support';

export function defineChartTests(server: ContractServer) {
  it.each(CHART_TABLES)(
    "returns only the requested patient's %s",
    async table => {
      const {head} = await server.createClinic();
      const rows = await pushRelatedRows(head);
      await pushRelatedRows(head);

      const reply = await head.client.getCharts([rows.patients.id]);

      expect(reply[table]).toMatchObject([{id: rows[table].id}]);
    },
  );

  it.each(CHART_TABLES)('returns the same %s as arrays', async table => {
    const {head} = await server.createClinic();
    const {patients: patient} = await pushRelatedRows(head);
    const [expected] = (await head.client.getCharts([patient.id]))[table];

    const {body} = await head.client.get('/charts', {
      patient_ids: patient.id,
      row_format: 'array',
    });

    expect(toRowObjects(body.columns[table], body[table])).toEqual([expected]);
  });

  it('lists only the patients that exist', async () => {
    const {head} = await server.createClinic();
    const {patients: patient} = await pushRelatedRows(head);

    const reply = await head.client.getCharts([randomUUID(), patient.id]);

    expect(reply.patient_ids).toEqual([patient.id]);
  });
}
