import type { Mail } from '../../common/mail/mail-transport';

export function confirmationMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Confirm your address for Idea Sharing',
    text: `Type this code into the app to confirm your address:

${code}

It works for 24 hours. If you did not sign up for Idea Sharing, you can ignore this mail.`,
  };
}

export function resetMail(to: string, link: string): Mail {
  return {
    to,
    subject: 'Reset your Idea Sharing password',
    text: `Open this link to choose a new password:

${link}

It works once, for an hour. If you did not ask for it, ignore this mail: your password stays as it is.`,
  };
}

export function addressChangedMail(to: string, contact: string): Mail {
  return {
    to,
    subject: 'Your Idea Sharing address was changed',
    text: `Your account now signs in with another email address.

If you did not change it, write to ${contact} at once.`,
  };
}
