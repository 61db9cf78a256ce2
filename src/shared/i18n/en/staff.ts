export const staff = {
  title: 'Staff',
  sections: {active: 'Members', invited: 'Invitations', revoked: 'Revoked'},
  you: 'You',
  role: 'Role',
  roles: {head: 'Head', doctor: 'Doctor', staff: 'Staff'},
  roleHint:
    'Every role sees all of the clinic’s records. Only a head manages staff.',
  headOnly: 'Only a clinic head can manage staff',
  offline: 'You are offline. Changing staff needs a connection.',
  invite: {
    title: 'Invite a colleague',
    email: {
      tab: 'By e-mail',
      hint: 'They get a code that works for {{days}} days.',
      submit: 'Send invitation',
    },
    account: {
      tab: 'By identifier',
      hint: 'They see it after signing in. They get access at once.',
      submit: 'Grant access',
    },
    sent: 'Invitation sent to {{name}}.',
    granted: '{{name}} now has access.',
    resend: 'Resend invitation',
    again: 'Invite again',
    mailFailed:
      'The invitation is saved, but its e-mail could not be sent. Resend it now or later.',
  },
  setRole: {
    head: 'Set role: Head',
    doctor: 'Set role: Doctor',
    staff: 'Set role: Staff',
    done: 'Role changed.',
    selfTitle: 'Stop being a head?',
    selfMessage: 'You will no longer be able to manage staff.',
    confirm: 'Change my role',
  },
  revoke: {
    active: {
      label: 'Revoke access',
      title: 'Revoke access for {{name}}?',
      message:
        'Their phones erase the clinic’s records at the next sync. Changes that they have not uploaded will be lost.',
      done: 'Access revoked.',
    },
    invited: {
      label: 'Revoke invitation',
      title: 'Revoke the invitation for {{name}}?',
      message: 'The code that was sent to them will stop working.',
      done: 'Invitation revoked.',
    },
  },
};
