import type {
  InviteRequest,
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

  inviteMember(request: InviteRequest): Promise<StaffMemberReply> {
    return this.client.post('/staff', request);
  }

  setRole(staffId: string, role: StaffRole): Promise<StaffMemberReply> {
    return this.client.patch(`/staff/${staffId}`, {role});
  }

  revokeMember(staffId: string): Promise<StaffMemberReply> {
    return this.client.post(`/staff/${staffId}/revoke`);
  }
}
