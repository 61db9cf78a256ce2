import {createFakeServices} from '../../../dev/fakes';
import {createAppStore} from '../../shared/redux/store';
import {PreferencesService} from './PreferencesService';

async function startService(services = createFakeServices()) {
  const store = createAppStore();
  const service = new PreferencesService(services, store);
  await service.loadPreferences();
  return {
    services,
    service,
    getPreferences: () => store.getState().preferences,
  };
}

it.each([
  ['ar', 'ar'],
  ['de', 'en'],
])(
  'defaults on a phone set to %s to the language %s',
  async (language, expected) => {
    const {getPreferences} = await startService(createFakeServices({language}));

    expect(getPreferences().language).toBe(expected);
  },
);

it('keeps every choice across a restart', async () => {
  const {services, service} = await startService();
  await Promise.all([
    service.updatePreferences({language: 'ar', lockTimeoutMinutes: 1}),
    service.updatePreferences({glucoseUnit: 'mg/dL'}),
  ]);

  const {getPreferences} = await startService(services);

  expect(getPreferences()).toEqual({
    language: 'ar',
    lockTimeoutMinutes: 1,
    glucoseUnit: 'mg/dL',
  });
});

it("follows the phone's language until the user chooses one", async () => {
  const {services, service, getPreferences} = await startService();
  await service.updatePreferences({glucoseUnit: 'mg/dL'});

  services.locale.language = 'ar';
  await service.loadPreferences();

  expect(getPreferences().language).toBe('ar');
});

it('sets the layout direction of the next start', async () => {
  const {services, service} = await startService();

  await service.updatePreferences({language: 'ar'});

  expect(services.locale.isRightToLeftAtNextStart).toBe(true);
});

it('does not apply a choice that could not be stored', async () => {
  const {services, service, getPreferences} = await startService();
  services.secureStorage.writeError = new Error('keychain is locked');

  await expect(
    service.updatePreferences({lockTimeoutMinutes: 1}),
  ).rejects.toThrow();
  expect(getPreferences().lockTimeoutMinutes).toBe(5);
});
