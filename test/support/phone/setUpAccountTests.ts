import {
  createFakeServices,
  FakeClock,
  type FakeServices,
} from '../../../dev/fakes';
import {setUpTestServer, type TestAccount} from '../server';
import {RuntimePhone} from './RuntimePhone';

/** Returns the names of the phone's database files, secure entries and temporary files. */
export function listStoredItems({
  database,
  secureStorage,
  files,
}: FakeServices) {
  return [
    ...database.files.keys(),
    ...secureStorage.items.keys(),
    ...files.system.listPaths(),
  ];
}

/** Runs the real server for one test file, and stops each test's phones after it. */
export function setUpAccountTests() {
  const server = setUpTestServer();
  const phones: RuntimePhone[] = [];

  afterEach(() =>
    Promise.all(phones.splice(0).map(phone => phone.runtime.stop())),
  );

  async function startPhone(account: TestAccount) {
    const clock = new FakeClock(server.clock.now());
    const phone = new RuntimePhone(
      createFakeServices({apiUrl: server.url, clock}),
    );
    phones.push(phone);
    await phone.startApp();
    await phone.signIn(account);
    return phone;
  }

  /** Creates a clinic with a head, and a doctor who is signed in on `phone`. */
  async function startDoctorPhone() {
    const {clinic, head} = await server.createClinic();
    const doctor = await server.addMember(clinic.id);
    const phone = await startPhone(doctor);
    const revokeDoctor = () =>
      head.client.post(`/staff/${doctor.staffId}/revoke`);
    return {head, doctor, phone, services: phone.services, revokeDoctor};
  }

  return {server, startPhone, startDoctorPhone};
}
