import {
  createVisitStore,
  type VisitStore,
} from '../../../../test/support/phone/createVisitStore';
import type {TypedTextRepository} from './TypedTextRepository';

let store: VisitStore;
let typedTexts: TypedTextRepository;

beforeEach(async () => {
  store = await createVisitStore();
  typedTexts = store.repositories.typedTexts;
  await saveNotes('Chest clear.', '');
});

function saveNotes(text: string, baseText: string) {
  return typedTexts.saveText(store.visitId, {field: 'notes', text, baseText});
}

async function listReplacedTexts() {
  return (await typedTexts.listReplaced()).map(({text}) => text);
}

it('does not report text that the member deleted', async () => {
  await saveNotes('Wheeze.', 'Chest clear.');

  expect(await listReplacedTexts()).toEqual([]);
});

it('does not report text that a sync added to', async () => {
  await store.syncVisit({notes: 'Afebrile. Chest clear. No rash.'});

  expect(await listReplacedTexts()).toEqual([]);
});

describe('after a sync replaces the typed text', () => {
  beforeEach(() => store.syncVisit({notes: 'Afebrile.'}));

  it('reports the typed text', async () => {
    expect(await listReplacedTexts()).toEqual(['Chest clear.']);
  });

  it('still reports it after the member edits the new text', async () => {
    await saveNotes('Afebrile. No rash.', 'Afebrile.');

    expect(await listReplacedTexts()).toEqual(['Chest clear.']);
  });

  it('reports the colleague’s text if the member overwrites it unseen', async () => {
    await saveNotes('Chest clear. No rash.', 'Chest clear.');

    expect(await listReplacedTexts()).toEqual(['Afebrile.']);
  });

  it('appends it once when called twice at once', async () => {
    const [{id}] = await typedTexts.listReplaced();

    await Promise.all([
      typedTexts.appendReplaced(id),
      typedTexts.appendReplaced(id),
    ]);

    expect((await store.getVisit()).notes).toBe('Afebrile.\nChest clear.');
  });

  it('stops reporting it once dismissed', async () => {
    const [{id}] = await typedTexts.listReplaced();

    await typedTexts.dismissReplaced(id);

    expect(await listReplacedTexts()).toEqual([]);
  });
});
