import type {
  InviteRequest,
  Language,
  StaffListReply,
  StaffMemberReply,
  StaffRole,
} from '@chartwren/domain';
import type {ApiClient} from './ApiClient';

/** The routes that only a clinic head may call. */
export class StaffApi {
  constructor(private readonly client: ApiClient) {}

  listMembers(): Promise<StaffListReply> {
    return this.client.get('/staff');
  }

  /** `language` is that of the invitation e-mail, if one is sent. */
  inviteMember(
    request: InviteRequest,
    language: Language,
  ): Promise<StaffMemberReply> {
    return this.client.post('/staff', {...request, language});
  }

  setRole(staffId: string, role: StaffRole): Promise<StaffMemberReply> {
    return this.client.patch(`/staff/${staffId}`, {role});
  }

  revokeMember(staffId: string): Promise<StaffMemberReply> {
    return this.client.post(`/staff/${staffId}/revoke`);
  }
}
