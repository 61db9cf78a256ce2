import {generatePDF} from 'react-native-html-to-pdf';
import {FakeClock, flushPromises} from '../../../../dev/fakes/FakeClock';
import {
  listContainerFileNames,
  setUpContainer,
  writeContainerFile,
} from '../../../../test/support/native/setUpContainer';
import {createPdfAdapter, PDF_TIMEOUT_MS} from './pdf';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/support/native/setUpContainer').blobUtil,
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const HTML = '<p>Amoxicillin</p>';

let clock;
let pdf;

setUpContainer();

beforeEach(() => {
  generatePDF.mockReset().mockImplementation(async () => ({
    filePath: writeContainerFile('tmp/6F9619FF.pdf'),
  }));
  clock = new FakeClock();
  pdf = createPdfAdapter(clock);
});

/** Starts a conversion that the library never settles, and resolves its error. */
function startStalledConversion() {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  return pdf.createPdf(HTML, 'first.pdf').catch(error => error);
}

it('leaves one file, under the requested name', async () => {
  await pdf.createPdf(HTML, 'prescription.pdf');

  expect(listContainerFileNames()).toEqual(['prescription.pdf']);
});

it('renders one document at a time', async () => {
  startStalledConversion();
  pdf.createPdf(HTML, 'second.pdf');
  await flushPromises();

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

it('rejects a conversion that exceeds the timeout', async () => {
  const failure = startStalledConversion();
  await flushPromises();

  await clock.advance(PDF_TIMEOUT_MS);

  expect((await failure).message).toContain('exceeded');
});
