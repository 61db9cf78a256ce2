import {MAX_NOTE_LENGTH} from '@chartwren/domain';
import {flushPromises} from '../../../dev/fakes';
import {FakeAppState} from '../../../dev/fakes/FakeAppState';
import {
  createVisitStore,
  type VisitStore,
} from '../../../test/support/phone/createVisitStore';
import {
  MAX_SAVE_DELAY_MS,
  SAVE_DELAY_MS,
  VisitTextEditor,
} from './VisitTextEditor';

let store: VisitStore;
let editor: VisitTextEditor;
let abortController: AbortController;
let stopEditor: () => void;

beforeEach(async () => {
  store = await createVisitStore();
  abortController = new AbortController();
  editor = new VisitTextEditor(store.visitId, {
    ...store,
    appState: new FakeAppState(),
    signal: abortController.signal,
  });
  stopEditor = editor.start();
  await flushPromises();
});

async function getStoredNotes() {
  return (await store.getVisit()).notes;
}

async function syncNotes(notes: string) {
  await store.syncVisit({notes});
  await flushPromises();
}

describe('saving', () => {
  it('saves after a pause in typing', async () => {
    editor.setText('notes', 'Chest clear.');

    await store.clock.advance(SAVE_DELAY_MS);

    expect(await getStoredNotes()).toBe('Chest clear.');
  });

  it('saves during typing without a pause', async () => {
    const keystrokeMs = SAVE_DELAY_MS / 2;
    for (
      let elapsedMs = 0;
      elapsedMs < MAX_SAVE_DELAY_MS;
      elapsedMs += keystrokeMs
    ) {
      editor.setText('notes', `${editor.getDraft('notes').text}a`);
      await store.clock.advance(keystrokeMs);
    }

    expect(await getStoredNotes()).toBe(editor.getDraft('notes').text);
  });

  it('saves when it stops', async () => {
    editor.setText('notes', 'Chest clear.');

    stopEditor();
    await flushPromises();

    expect(await getStoredNotes()).toBe('Chest clear.');
  });

  it('saves before the account closes its database', async () => {
    editor.setText('notes', 'Chest clear.');

    abortController.abort();
    const lastRead = getStoredNotes();
    await store.database.close();

    expect(await lastRead).toBe('Chest clear.');
  });

  it('does not report text typed during a save as saved', async () => {
    editor.setText('notes', 'Chest');
    store.database.subscribe(() => editor.setText('notes', 'Chest clear.'));

    await editor.save();

    expect(editor.getSaveStatus()).toBe('saving');
  });

  it('reports a failure in one field although another field saved', async () => {
    editor.setText('complaint', 'a'.repeat(MAX_NOTE_LENGTH + 1));
    editor.setText('notes', 'Chest clear.');

    await editor.save();

    expect(await getStoredNotes()).toBe('Chest clear.');
    expect(editor.getSaveStatus()).toBe('failed');
  });
});

describe('a sync', () => {
  it('updates a field that is not in use', async () => {
    editor.focusField('complaint');

    await syncNotes('Afebrile.');

    expect(editor.getDraft('notes').text).toBe('Afebrile.');
  });

  it('does not replace unsaved text', async () => {
    editor.setText('notes', 'Chest clear.');

    await syncNotes('Afebrile.');

    expect(editor.getDraft('notes').text).toBe('Chest clear.');
  });

  it('does not change the focused field', async () => {
    editor.focusField('notes');

    await syncNotes('Afebrile.');

    expect(editor.getDraft('notes')).toMatchObject({
      text: '',
      isOutdated: true,
    });
  });

  it('updates an unedited field once it loses focus', async () => {
    editor.focusField('notes');
    await syncNotes('Afebrile.');

    await editor.blurField('notes');

    expect(editor.getDraft('notes').text).toBe('Afebrile.');
  });

  it('has its text kept when typing overwrites it', async () => {
    editor.setText('notes', 'Chest clear.');
    await syncNotes('Afebrile.');

    await editor.save();

    expect(await store.repositories.typedTexts.listReplaced()).toMatchObject([
      {text: 'Afebrile.'},
    ]);
  });
});
