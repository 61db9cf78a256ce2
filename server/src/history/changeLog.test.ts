import {buildUpdate} from '../../../test/factories';
import {pushRelatedRows, setUpTestServer} from '../../../test/support/server';

const server = setUpTestServer();

it('records in order a batch whose texts look like array or JSON syntax', async () => {
  const {head} = await server.createClinic();
  const {visits: visit} = await pushRelatedRows(head);
  const texts = ['NULL', '{a,"b"}', '"},{"', '\\u0000\\', "it's\n💊"];
  await head.client.pushChanges(
    texts.map(notes => buildUpdate('visits', visit, {notes})),
  );

  const {entries} = await head.client.getHistory(visit.patient_id, {
    limit: texts.length,
  });

  expect(entries.map(entry => entry.new_values.notes).reverse()).toEqual(texts);
});
