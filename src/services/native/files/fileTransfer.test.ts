import {readFileSync} from 'node:fs';
import {
  blobUtil,
  listContainerFileNames,
  setUpContainer,
  writeContainerFile,
} from '../../../../test/support/native/setUpContainer';
import {fileTransfer} from './fileTransfer';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/support/native/setUpContainer').blobUtil,
);

let controller;
let request;

setUpContainer();

beforeEach(() => {
  controller = new AbortController();
  request = {
    url: 'https://clinic.example/attachments',
    headers: {Authorization: 'Bearer token'},
    path: `${blobUtil.homeDirectory}/tmp/تحليل.pdf`,
    fields: {id: 'attachment-1'},
    onProgress: jest.fn(),
    signal: controller.signal,
  };
  setReply(200, 'content');
});

function setReply(status, body) {
  blobUtil.handleRequest = jest.fn(async ({writeBody, reportProgress}) => {
    await writeBody(body);
    reportProgress(3, 7);
    return status;
  });
}

describe('upload', () => {
  it('sends the fields before the file, under an ASCII file name', async () => {
    writeContainerFile('tmp/تحليل.pdf');

    await fileTransfer.upload(request);

    expect(blobUtil.handleRequest.mock.lastCall[0].parts).toEqual([
      {name: 'id', data: 'attachment-1'},
      {name: 'file', filename: 'upload', data: blobUtil.wrap(request.path)},
    ]);
  });

  it('rejects a missing file', async () => {
    await expect(fileTransfer.upload(request)).rejects.toThrow(
      'does not exist',
    );
  });
});

describe('download', () => {
  it('writes the reply to the path', async () => {
    await fileTransfer.download(request);

    expect(readFileSync(request.path, 'utf8')).toBe('content');
  });

  it('asks for an uncompressed reply', async () => {
    await fileTransfer.download(request);

    expect(blobUtil.handleRequest.mock.lastCall[0].headers).toEqual({
      Authorization: 'Bearer token',
      'Accept-Encoding': 'identity',
    });
  });

  it('leaves no file after a refusal', async () => {
    setReply(404, '{}');

    await fileTransfer.download(request);

    expect(listContainerFileNames()).toEqual([]);
  });

  it('leaves no partial file after a network failure', async () => {
    blobUtil.handleRequest = async ({writeBody}) => {
      await writeBody('con');
      throw new Error('Download interrupted.');
    };

    await expect(fileTransfer.download(request)).rejects.toThrow('interrupted');
    expect(listContainerFileNames()).toEqual([]);
  });
});

describe.each(['upload', 'download'])('every %s', method => {
  beforeEach(() => {
    writeContainerFile('tmp/تحليل.pdf');
  });

  it('resolves the status and text of a refusal', async () => {
    setReply(403, '{"code":"revoked"}');

    expect(await fileTransfer[method](request)).toEqual({
      status: 403,
      body: '{"code":"revoked"}',
    });
  });

  it('reports the transferred bytes', async () => {
    await fileTransfer[method](request);

    expect(request.onProgress).toHaveBeenCalledWith(3);
  });

  it('is cancelled when the signal aborts', async () => {
    blobUtil.handleRequest = async ({writeBody}) => {
      await writeBody('con');
      controller.abort();
      return 200;
    };

    await expect(fileTransfer[method](request)).rejects.toThrow('canceled');
  });

  it('does not start with an aborted signal', async () => {
    controller.abort();

    await expect(fileTransfer[method](request)).rejects.toThrow('aborted');
    expect(blobUtil.handleRequest).not.toHaveBeenCalled();
  });
});
