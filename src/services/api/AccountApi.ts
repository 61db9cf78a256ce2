import type {AcceptInvitationRequest} from '@chartwren/domain';
import type {ApiClient} from './ApiClient';
import {AuthApi, type Profile} from './AuthApi';

export class AccountApi {
  constructor(private readonly client: ApiClient) {}

  fetchProfile(): Promise<Profile> {
    return this.client.runAuthorized(accessToken =>
      new AuthApi(this.client.http).fetchProfile(accessToken),
    );
  }

  async acceptInvitation(request: AcceptInvitationRequest): Promise<void> {
    await this.client.post('/invitations/accept', request);
  }

  async revokeOtherDevices(): Promise<void> {
    await this.client.post('/auth/revoke-other-devices');
  }
}
