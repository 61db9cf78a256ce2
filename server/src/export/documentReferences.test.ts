import {buildAttachment, buildVisit} from '../../../test/factories';
import {toFileDocument, toNoteDocuments} from './documentReferences';

it('keeps visit notes byte for byte', () => {
  const notes = '  سعال\u000b<3 days\r\n';

  const [{content}] = toNoteDocuments(buildVisit({notes}));

  expect(Buffer.from(content[0].attachment.data!, 'base64').toString()).toBe(
    notes,
  );
});

it('marks the notes of a visit that was entered in error', () => {
  const visit = buildVisit({notes: 'Wrong chart', entered_in_error: true});

  expect(toNoteDocuments(visit)).toMatchObject([{status: 'entered-in-error'}]);
});

it('marks a file that was entered in error', () => {
  const attachment = buildAttachment({entered_in_error: true});

  expect(toFileDocument(attachment, {state: 'not_uploaded'}).status).toBe(
    'entered-in-error',
  );
});

it.each([
  [' image/svg+xml ', 'image/svg+xml'],
  ['text/plain; charset=utf-8', 'text/plain; charset=utf-8'],
  ['a  photo', 'application/octet-stream'],
])('writes the media type %j as %j', (mime, expected) => {
  const {content} = toFileDocument(buildAttachment({mime}), {
    state: 'not_uploaded',
  });

  expect(content[0].attachment.contentType).toBe(expected);
});
