import {FakeDatabaseAdapter} from './FakeDatabaseAdapter';

const KEY = 'a'.repeat(64);

async function openNotesDatabase(options = {}) {
  const adapter = new FakeDatabaseAdapter(options);
  const connection = await adapter.open('notes', KEY);
  await connection.execute('CREATE TABLE notes (text TEXT)');
  await connection.execute('INSERT INTO notes VALUES (?)', ['committed']);
  return {adapter, connection};
}

async function readNotes(adapter: FakeDatabaseAdapter) {
  const connection = await adapter.open('notes', KEY);
  return (await connection.execute('SELECT text FROM notes')).rows;
}

describe('FakeDatabaseAdapter', () => {
  it('keeps only committed rows when the process is killed', async () => {
    const {adapter, connection} = await openNotesDatabase();
    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO notes VALUES (?)', ['uncommitted']);

    adapter.closeConnections();

    expect(await readNotes(adapter)).toEqual([{text: 'committed'}]);
  });

  it('passes each commit to persistFiles', async () => {
    const persistFiles = jest.fn();

    await openNotesDatabase({persistFiles});

    const [files] = persistFiles.mock.lastCall;
    expect(await readNotes(new FakeDatabaseAdapter({files}))).toEqual([
      {text: 'committed'},
    ]);
  });

  it('rejects a wrong key', async () => {
    const {adapter, connection} = await openNotesDatabase();
    await connection.close();

    await expect(adapter.open('notes', 'b'.repeat(64))).rejects.toThrow(
      'file is not a database',
    );
  });

  it.each([[new Date(0)], [['Latex']], [{}], [undefined]])(
    'rejects the parameter %p',
    async parameter => {
      const {connection} = await openNotesDatabase();

      await expect(
        connection.execute('SELECT ?', [parameter as never]),
      ).rejects.toThrow('parameters[0]');
    },
  );
});
