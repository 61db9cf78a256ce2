export const auth = {
  tagline: 'Your clinic day, online or off',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{minLength}} characters.',
  signIn: {
    submit: 'Sign in',
    notice:
      'For clinic staff. Your clinic head grants access. Records are encrypted on this phone.',
    expired:
      'Your sign-in has expired. Sign in again: anything not yet uploaded is still on this phone.',
    revoked:
      'This phone’s access was removed, so the clinic’s records were erased from it.',
  },
  code: {
    label: 'Code from the e-mail',
    send: 'Send code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeEmail: 'Change e-mail',
    sent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  },
  createAccount: {
    title: 'Create account',
    intro:
      'We will e-mail you a code to confirm your address. If you have an invitation, use the address it was sent to.',
    submit: 'Create account',
    name: 'Your name',
    nameHint: 'As colleagues and prescriptions should show it.',
  },
  resetPassword: {
    title: 'Forgot password',
    intro: 'We will e-mail you a code to set a new password.',
    newPassword: 'New password',
    submit: 'Set new password',
    done: 'Password changed. Sign in with the new one.',
  },
  noAccess: {
    title: 'Access not granted. Ask your clinic head',
    message: 'Give them this identifier, and they can add you.',
    accountId: 'Account identifier',
    share: 'Share',
    shareText:
      'Please add me to our clinic in Chartwren. My account identifier is {{accountId}}',
    checkAgain: 'Check again',
    unchanged:
      'No access yet. If you were invited by e-mail, enter the invitation code.',
    enterCode: 'Enter invitation code',
    invitationCode: 'Invitation code',
    invitationHint: 'It is in the invitation sent to {{email}}.',
    join: 'Join clinic',
    signedInAs: 'Signed in as {{email}}',
  },
  lock: {
    title: 'Chartwren is locked',
    message: 'Unlock with your fingerprint, face or phone passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Chartwren',
    usePasscode: 'Use passcode',
    failed:
      'Your phone could not confirm that it is you. Wait a moment and try again.',
    passcodeTitle: 'Set a passcode on this phone',
    passcodeMessage:
      'Chartwren uses your phone’s screen lock to protect patient records. Set one, then come back. Your work is kept.',
    passcodeDone: 'I have set a passcode',
  },
  startup: {
    storage_unavailable: {
      title: 'Secure storage is not available',
      message:
        'Chartwren cannot use this phone’s secure storage. Try again, or restart the phone.',
    },
    key_unavailable: {
      title: 'Your records cannot be unlocked',
      message:
        'The phone did not release the key to your records. Nothing was changed. Try again, or restart the phone.',
    },
    key_missing: {
      title: 'The key to your records is missing',
      message:
        'The records on this phone cannot be read without it. Erase them and sign in to download them again.',
    },
    database_unreadable: {
      title: 'Your records could not be opened',
      message: 'Nothing was changed. Try again, or restart the phone.',
    },
    database_too_new: {
      title: 'Update the app',
      message:
        'The records on this phone were saved by a newer version of Chartwren. Install the latest version to open them. Nothing was deleted.',
    },
    storage_full: {
      title: 'This phone’s storage is full',
      message: 'Free some space and try again. Nothing was deleted.',
    },
    signInAgain: 'Sign in again',
    eraseWarning:
      'Any changes and files that were not yet uploaded will be lost. They cannot be counted, because the records cannot be read.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  fieldErrors: {
    invalid_email: 'Enter an e-mail address, such as name@clinic.org.',
    password_too_short: 'This password is too short.',
    invalid_code: 'Enter the {{codeLength}} digits from the e-mail.',
  },
  networkErrors: {
    unreachable:
      'The clinic’s server cannot be reached. Check your connection and try again.',
    timeout: 'The clinic’s server took too long to answer. Try again.',
    invalid_reply:
      'The clinic’s server did not answer. If this Wi-Fi has a sign-in page, open it first.',
  },
  apiErrors: {
    invalid_request:
      'The server did not accept these details. Check them and try again.',
    payload_too_large: 'This is too large to send.',
    not_found: 'This no longer exists on the server.',
    rate_limited: 'Too many attempts. Wait 15 minutes and try again.',
    internal_error: 'The server had a problem. Try again.',
    unavailable: 'The server is not available right now. Try again shortly.',
    invalid_token: 'Your sign-in could not be confirmed. Try again.',
    invalid_credentials: 'The e-mail or password is wrong.',
    revoked: 'Your access was removed.',
    no_membership: 'You are not a member of a clinic.',
    head_only: 'Only a clinic head can do this.',
    invalid_code:
      'This code is wrong or has expired. Check it, or send a new one.',
    invalid_invitation:
      'This code is wrong, has expired, or was sent to another e-mail address.',
    email_taken:
      'This e-mail address already has an account. Go back and sign in.',
    account_not_found: 'No such account exists. Check what you entered.',
    already_member: 'This account already belongs to a clinic.',
    last_head: 'The clinic needs a head. Make another member head first.',
    mail_failed: 'The e-mail could not be sent. Try again later.',
    server_restored:
      'The server was restored from a backup. Sync, then try again.',
    size_mismatch: 'The file did not arrive whole. Try again.',
    not_uploaded: 'This file has not been uploaded yet.',
  },
};
