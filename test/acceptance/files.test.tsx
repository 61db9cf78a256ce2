import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import type {PickerFile} from '../../dev/fakes/files/FakeFilePicker';
import {FILE_BYTES, hasFileBytes} from '../support/phone/fileTransfers';
import {
  interceptTransfers,
  respondWithApiError,
  stallNextTransfer,
} from '../support/phone/networkFaults';
import {
  navigateToVisit,
  openVisit,
  setUpAcceptanceTests,
  startPhone,
  tap,
  waitForIdle,
  type AcceptancePhone,
} from './support';

const PHOTO = {name: null, mime: 'image/jpeg'};
const PHOTO_NAME = 'Photo 10 Feb 2027 08.00.jpeg';

const server = setUpAcceptanceTests();

let phone: AcceptancePhone;
let clinicId: string;

async function attachFile(
  file?: Partial<PickerFile>,
  source = 'Choose a document',
) {
  phone.services.files.picker.enqueueResult({
    name: 'report.pdf',
    mime: 'application/pdf',
    bytes: FILE_BYTES,
    ...file,
  });
  await tap('Attach file');
  await tap(source);
}

async function returnToToday() {
  await tap('Back');
  await tap('Back');
}

beforeEach(async () => {
  ({
    phone,
    head: {clinicId},
  } = await openVisit(server));
});

it('dismisses the previous toast when a sheet opens', async () => {
  await attachFile();
  const toast = screen.getByText('File attached');

  await tap('Attach file');

  expect(toast).not.toBeOnTheScreen();
});

describe('a file attached offline', () => {
  it('opens byte for byte on a second phone that has since gone offline', async () => {
    await phone.setAirplaneMode(true);
    await attachFile();
    await phone.setAirplaneMode(false);
    const secondPhone = await startPhone(await server.addMember(clinicId));
    await secondPhone.setAirplaneMode(true);

    await tap(/^Mara Lindqvist/);
    await tap('Chart');
    await tap('Files');
    await tap('report.pdf');

    const [{bytes}] = secondPhone.services.files.viewer.openedFiles;
    expect(hasFileBytes(bytes)).toBe(true);
  });

  it('is named in the sign-out warning', async () => {
    await phone.setAirplaneMode(true);
    await attachFile();
    await returnToToday();

    await tap('Settings');
    await tap('Sign out');

    expect(screen.getByText(/1 file/)).not.toHaveTextContent(/1 change/);
  });
});

describe('Attach file', () => {
  it('keeps names in other scripts intact on a second phone', async () => {
    await attachFile({name: '检验报告.pdf'});
    await attachFile({name: 'تحليل.pdf'});
    await phone.syncNow();

    await startPhone(await server.addMember(clinicId));
    await navigateToVisit();

    expect(screen.getByText('检验报告.pdf')).toBeOnTheScreen();
    expect(screen.getByText(/تحليل\.pdf/)).toBeOnTheScreen();
  });

  it('refuses a file one byte over the limit, with both sizes', async () => {
    await attachFile({bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1)});

    expect(
      screen.getByText(/this file is 20.1 MB, and the limit is 20 MB/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('report.pdf')).toBeNull();
  });

  it('offers Settings instead of a camera that is not allowed', async () => {
    phone.services.permissions.statuses.camera = 'blocked';

    await attachFile(PHOTO, 'Take a photo');
    await tap('Open Settings');

    expect(phone.services.permissions.openedSettingsPages).toEqual([
      'application',
    ]);
    expect(phone.services.files.picker.requestedSources).toEqual([]);
  });

  it('leaves no unreported picker copy after sign-out', async () => {
    const {system} = phone.services.files;
    await system.createFile('original.heic', FILE_BYTES);
    await attachFile(PHOTO, 'Choose a photo');

    await phone.runtime.auth.signOut();

    expect(system.listPaths()).toEqual([]);
  });
});

describe('tapping a file', () => {
  it('shows an image in the app without a plaintext copy', async () => {
    await attachFile(PHOTO, 'Take a photo');

    await tap(PHOTO_NAME);

    expect(screen.getByLabelText(PHOTO_NAME)).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${FILE_BYTES.toString('base64')}`,
    });
    expect(phone.services.files.system.listPaths()).toEqual([]);
  });

  it('opens an image that the phone cannot draw in the system viewer', async () => {
    await attachFile({name: 'scan.tiff', mime: 'image/tiff'});
    await tap('scan.tiff');

    fireEvent(screen.getByLabelText('scan.tiff'), 'error');
    await waitForIdle();

    expect(phone.services.files.viewer.openedFiles[0].mime).toBe('image/tiff');
  });

  it('opens a file without a type in the system viewer', async () => {
    await attachFile({name: 'export', mime: null});

    await tap('export');

    expect(phone.services.files.viewer.openedFiles[0].mime).toBe(
      'application/octet-stream',
    );
  });

  it('opens no viewer if the user leaves before the file is ready', async () => {
    const {system, viewer} = phone.services.files;
    await attachFile();
    await phone.syncNow();
    let resolvePath!: (path: string) => void;
    jest
      .spyOn(system, 'createTemporaryPath')
      .mockReturnValueOnce(new Promise(resolve => (resolvePath = resolve)));
    await tap('report.pdf');

    await tap('Back');
    resolvePath('/temporary/report.pdf');
    await waitForIdle();

    expect(viewer.openedFiles).toHaveLength(0);
  });
});

describe('an upload', () => {
  async function startStalledUpload() {
    const request = stallNextTransfer(phone, 'upload');
    await attachFile();
    await phone.syncNow();
    return request;
  }

  it('shows its progress', async () => {
    const {onProgress} = await startStalledUpload();

    onProgress(FILE_BYTES.length / 2);
    await waitForIdle();

    expect(
      screen.getByRole('progressbar', {name: 'Uploading 50%'}),
    ).toBeOnTheScreen();
  });

  it('does not hold up the sync of Entered in error', async () => {
    await startStalledUpload();

    await tap('Actions for report.pdf');
    await tap('Entered in error');
    await tap('Mark as error');
    await phone.syncNow();

    const {rows} = await server.pool.query(
      'SELECT entered_in_error, upload_state FROM attachments WHERE clinic_id = $1',
      [clinicId],
    );
    expect(rows).toEqual([{entered_in_error: true, upload_state: 'pending'}]);
  });

  it('is retried from Sync status after a refusal', async () => {
    const removeFault = interceptTransfers(phone, request =>
      respondWithApiError(request, 413),
    );
    await attachFile();
    await phone.syncNow();
    removeFault();
    await returnToToday();

    await tap('Sync status: Needs your attention, 1 pending change');
    await tap('Retry: File for Mara Lindqvist');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
