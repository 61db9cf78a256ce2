import {getViewerFileName, normalizeFileMetadata} from './fileMetadata';

describe('normalizeFileMetadata', () => {
  it.each([
    ['keeps a name in any script', 'تحليل 检验.png', 'تحليل 检验.png'],
    ['names a file without a name', null, 'Photo.jpeg'],
    ['names a file with a blank name', ' \n', 'Photo.jpeg'],
    ['removes characters that the server refuses', 'a\0b\ud800.png', 'ab.png'],
    [
      'shortens a long name and keeps its extension',
      `${'🩻'.repeat(200)}.png`,
      `${'🩻'.repeat(125)}.png`,
    ],
  ])('%s', (_title, name, expected) => {
    const metadata = normalizeFileMetadata({name, mime: 'image/jpeg'}, 'Photo');

    expect(metadata.file_name).toBe(expected);
  });

  it.each([null, ''])('gives the type %p a generic type', mime => {
    expect(normalizeFileMetadata({name: null, mime}, 'Document')).toEqual({
      file_name: 'Document',
      mime: 'application/octet-stream',
    });
  });
});

describe('getViewerFileName', () => {
  it.each([
    ['Report.PDF', 'Report.PDF'],
    ['Report 10.02.2027', 'Report 10.02.2027.pdf'],
  ])('opens the PDF %p as %p', (file_name, expected) => {
    expect(getViewerFileName({file_name, mime: 'application/pdf'})).toBe(
      expected,
    );
  });
});
