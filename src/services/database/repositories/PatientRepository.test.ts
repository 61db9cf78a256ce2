import {type Patient} from '@chartwren/domain';
import {
  buildPatient,
  buildPatientDetails,
  buildVisit,
} from '../../../../test/factories';
import {createTestStore} from '../../../../test/support/phone/TestStore';

async function createPatientStore(...patients: Patient[]) {
  const store = await createTestStore();
  await store.storeRows('patients', patients);
  return {...store, patients: store.repositories.patients};
}

describe('search', () => {
  let store: Awaited<ReturnType<typeof createPatientStore>>;

  async function searchNames(query: string, limit = 50) {
    const patients = await store.patients.search(query, limit);
    return patients.map(patient => patient.full_name);
  }

  beforeAll(async () => {
    store = await createPatientStore(
      buildPatient({full_name: 'Inés Ibáñez', birth_date: '1984-03-01'}),
      buildPatient({full_name: "Maeve O'Dwyer", phone: '+44 7700 900123'}),
      buildPatient({full_name: 'Tomas van Reek', record_number: 'MRN-00482'}),
      buildPatient({full_name: 'Tomas Adler', birth_date: '1991-04-05'}),
      buildPatient({full_name: 'Łukasz Søndergaard', birth_date: '1991-05-04'}),
      buildPatient({full_name: 'Amanda Bell', record_number: 'K27-TE5-MK73'}),
      buildPatient({full_name: 'أحمد'}),
      buildPatient({full_name: 'Dora Finch', deleted: true}),
    );
  });

  it.each([
    ['ibanez', 'Inés Ibáñez'],
    ['IBÁÑ', 'Inés Ibáñez'],
    ['Ine\u0301s', 'Inés Ibáñez'],
    ['O’Dwyer', "Maeve O'Dwyer"],
    ['odwyer', "Maeve O'Dwyer"],
    ['dwyer', "Maeve O'Dwyer"],
    ['reek tomas', 'Tomas van Reek'],
    ['Reek, Tom', 'Tomas van Reek'],
    ['lukasz sond', 'Łukasz Søndergaard'],
    ['احمد', 'أحمد'],
  ])('matches the name query %s with %s alone', async (query, expected) => {
    expect(await searchNames(query)).toEqual([expected]);
  });

  it.each([
    '1984-03-01',
    '1/3/1984',
    '01.03.1984',
    '1/3/84',
    '01031984',
    '19840301',
    '1 Mar 1984',
    'March 1st, 1984',
    'Mar 1984',
    '١ مارس ١٩٨٤',
    '1984',
    '١٩٨٤',
    'ines 1984',
  ])('matches the birth date query %s', async query => {
    expect(await searchNames(query)).toEqual(['Inés Ibáñez']);
  });

  it('matches both orders of an ambiguous date', async () => {
    expect(await searchNames('5/4/1991')).toEqual([
      'Łukasz Søndergaard',
      'Tomas Adler',
    ]);
  });

  it.each(['07700 900123', '+447700900123', '900 123'])(
    'matches the phone query %s',
    async query => {
      expect(await searchNames(query)).toEqual(["Maeve O'Dwyer"]);
    },
  );

  it.each(['MRN-00482', 'mrn00482', '482'])(
    'matches the record number query %s',
    async query => {
      expect(await searchNames(query)).toEqual(['Tomas van Reek']);
    },
  );

  it.each(['K27-TE5-MK73', 'k27te5mk73', 'bell k27-te5'])(
    'matches the record number query %s, which has letters between digits',
    async query => {
      expect(await searchNames(query)).toEqual(['Amanda Bell']);
    },
  );

  it.each(['%', '_', '*', '?'])(
    'does not treat %s as a wildcard',
    async query => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  it('lists a match at the start of a word first', async () => {
    expect(await searchNames('ma', 2)).toEqual([
      "Maeve O'Dwyer",
      'Amanda Bell',
    ]);
  });

  it('finds the start of a word behind a full page of other matches', async () => {
    expect(await searchNames('ma', 1)).toEqual(["Maeve O'Dwyer"]);
  });

  it('lists patients by name for a blank query', async () => {
    expect(await searchNames(' ', 3)).toEqual([
      'Amanda Bell',
      'Inés Ibáñez',
      'Łukasz Søndergaard',
    ]);
  });

  it('leaves out a deleted patient', async () => {
    expect(await searchNames('finch')).toEqual([]);
  });

  it('finds nobody for a pasted page of text', async () => {
    expect(await searchNames('lorem ipsum '.repeat(2_000))).toEqual([]);
  });

  it('fills a page with a day and month, which cannot start a word', async () => {
    expect(await searchNames('4 May', 1)).toEqual(['Łukasz Søndergaard']);
  });

  it('does not mix the two orders of an ambiguous date', async () => {
    const {patients} = await createPatientStore(
      buildPatient({birth_date: '1991-04-04'}),
    );

    expect(await patients.search('5/4/1991', 50)).toEqual([]);
  });

  it('lists once each of two equal patients at the end of a page', async () => {
    const namesakes = [1, 2].map(() => buildPatient({full_name: 'Max Bell'}));
    const {patients} = await createPatientStore(
      buildPatient({full_name: 'Amanda Bell'}),
      ...namesakes,
    );

    const matches = await patients.search('ma', 2);

    expect(matches.map(({id}) => id)).toEqual(namesakes.map(({id}) => id));
  });
});

describe('listPossibleDuplicates', () => {
  it('needs both the same birth date and a similar name', async () => {
    const similarPatient = buildPatient({
      full_name: 'Mariam Okafor',
      birth_date: '1959-07-14',
    });
    const {patients} = await createPatientStore(
      similarPatient,
      buildPatient({full_name: 'Maryam Okafor', birth_date: '1990-07-14'}),
      buildPatient({full_name: 'Jonas Weber', birth_date: '1959-07-14'}),
    );

    const duplicates = await patients.listPossibleDuplicates({
      full_name: 'Maryam Okafor',
      birth_date: '1959-07-14',
    });

    expect(duplicates).toMatchObject([{id: similarPatient.id}]);
  });
});

describe('update', () => {
  it('makes the new name searchable', async () => {
    const patient = buildPatient();
    const {patients} = await createPatientStore(patient);

    await patients.update(patient, {...patient, full_name: 'Mara Okafor'});

    expect(await patients.search('okafor', 50)).toMatchObject([
      {id: patient.id},
    ]);
  });

  it('never records no known allergies over an allergy that a sync stored', async () => {
    const patient = buildPatient();
    const {patients} = await createPatientStore({
      ...patient,
      allergies: ['Latex'],
    });

    await patients.update(patient, {...patient, no_known_allergies: true});

    expect(await patients.findById(patient.id)).toMatchObject({
      allergies: ['Latex'],
      no_known_allergies: false,
    });
  });
});

describe('delete', () => {
  it('hides a patient without visits', async () => {
    const {patients} = await createPatientStore();
    const {id} = await patients.create(buildPatientDetails());

    await patients.delete(id);

    expect(await patients.findById(id)).toBeNull();
  });

  it('refuses a patient who has a visit', async () => {
    const {patients, storeRows} = await createPatientStore();
    const {id} = await patients.create(buildPatientDetails());
    await storeRows('visits', [buildVisit({patient_id: id})]);

    await expect(patients.delete(id)).rejects.toThrow('has_visits');
  });

  it('refuses a patient whose chart is not downloaded', async () => {
    const patient = buildPatient();
    const {patients} = await createPatientStore(patient);

    await expect(patients.delete(patient.id)).rejects.toThrow(
      'chart_not_downloaded',
    );
  });
});
