import type {TestServer} from '../../support/server';
import {createPhone, startPhone} from './environment';
import {tap, typeText} from './interactions';

export const EMPTY_TODAY = 'No appointments';

export async function launchSignedOutPhone() {
  const phone = createPhone();
  await phone.launchApp();
  return phone;
}

export async function openSettings(server: TestServer) {
  const {head} = await server.createClinic();
  const phone = await startPhone(head);
  await tap('Settings');
  return {head, phone};
}

export async function openInviteSheet() {
  await tap('Staff');
  await tap('Invite a colleague');
}

export async function inviteByEmail(email: string) {
  await openInviteSheet();
  await typeText('E-mail', email);
  await tap('Send invitation');
}
