import {createFakeServices} from '../../../dev/fakes';
import {PDF_RETENTION_MS, sharePdf} from './sharePdf';

it('keeps the PDF for the receiving app after the share sheet closes', async () => {
  const services = createFakeServices();

  await sharePdf(services, '<p>Ramipril</p>', 'prescription.pdf');

  expect(services.files.system.listPaths()).toHaveLength(1);
});

it('deletes the PDF after the retention time', async () => {
  const services = createFakeServices();
  await sharePdf(services, '<p>Ramipril</p>', 'prescription.pdf');

  await services.clock.advance(PDF_RETENTION_MS);

  expect(services.files.system.listPaths()).toEqual([]);
});
