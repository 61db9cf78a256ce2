import {buildNarrative, toFhirString} from './elements';

it.each([
  [null, undefined],
  [' \n\u0001', undefined],
  ['  Codeine ', 'Codeine'],
  ['2\u000b5 mg', '2 5 mg'],
  ['a\tb\r\nc', 'a\tb\r\nc'],
  ['ليلى 💊', 'ليلى 💊'],
])('converts %j to the FHIR string %j', (text, expected) => {
  expect(toFhirString(text)).toBe(expected);
});

it('escapes markup in a narrative', () => {
  expect(buildNarrative({Notes: '<i>BP</i>\nA&E'}).div).toContain(
    '&#60;i&#62;BP&#60;/i&#62;<br/>A&#38;E',
  );
});
