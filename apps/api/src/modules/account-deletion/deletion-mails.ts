import type { Settings } from '../../common/config/settings';
import { inWords } from '../../common/in-words';
import type { Mail } from '../../common/mail/mail-transport';
import { BACKUP_DAYS } from './retention';

export const BILLING_NOTE =
  'Deleting the account does not cancel a subscription. The App Store or Google Play keeps billing until you cancel it there.';

export function requestedMail(to: string, erasesAt: Date, { webAppUrl }: Settings): Mail {
  return {
    to,
    subject: 'Your Idea Sharing account will be deleted',
    text: `We have your request to delete your account. It is signed out everywhere, and no one can see it any more.

We will erase it for good on ${inWords(erasesAt)}.

To undo this, sign in before then and choose "Keep my account", in the app or at ${webAppUrl}. You can also download your data there, or have it erased at once.

${BILLING_NOTE}

If you did not ask for this, someone else can use your account. Keep it, then reset your password from the sign-in page, which signs everyone else out.`,
  };
}

export function erasedMail(to: string): Mail {
  return {
    to,
    subject: 'Your Idea Sharing account has been erased',
    text: `Your account is erased, with its ideas, photos, recordings, ratings and comments. The last backups that hold it expire within ${BACKUP_DAYS} days.

We keep no copy of this mail or of your address, and will not write again.`,
  };
}
