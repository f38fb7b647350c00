import { DAY_MS, ERASURE_DELAY_DAYS } from '@ideas/rules';
import type { Settings } from '../../common/config/settings';
import { html } from '../../common/pages/html';
import type { Page } from '../../common/pages/page';
import { BACKUP_DAYS, LEDGER_DAYS, PROMISED_DAYS } from '../account-deletion/retention';
import { SESSION_IDLE_MS } from '../auth/session.service';

const SESSION_DAYS = SESSION_IDLE_MS / DAY_MS;
const WITH_ACCOUNT = 'Until your account is erased';

const STORED = [
  ['Your email address, a hash of your password, your name, handle and settings', WITH_ACCOUNT],
  ['Your ideas, photos, recordings, groups and comments', 'Until you delete them or your account'],
  ['Friendships, shares, ratings, notifications, blocks and reports', WITH_ACCOUNT],
  ["The store's id and dates of your subscription, and no payment details", WITH_ACCOUNT],
  ['Sign-ins and their push tokens', `Until you sign out, or ${SESSION_DAYS} days without use`],
  ['Hashes of your address and network address, to limit password guessing', 'About an hour'],
  ['Mail to you', 'Until it is sent, and 2 days at most'],
  ['Logs of requests, which name no one', `${BACKUP_DAYS} days at most`],
  ['Backups', `${BACKUP_DAYS} days at most`],
];

export function privacyPage({ operator }: Settings): Page {
  const contact = html`<a href="mailto:${operator.email}">${operator.email}</a>`;
  return {
    title: 'Privacy',
    content: html`<article>
<p>${operator.name} is responsible for your data. We store it on servers in the EU, encrypt it in transit, and use it only to provide the app that you signed up for and to keep it safe. There are no adverts and no tracking.</p>
<h2>What we store</h2>
<table><thead><tr><th scope="col">What</th><th scope="col">How long</th></tr></thead>
<tbody>${STORED.map(([what, howLong]) => html`<tr><td>${what}</td><td>${howLong}</td></tr>`)}</tbody></table>
<p>Photos are stored without their location or any other metadata. Your device keeps a copy of your ideas, and of what friends shared, so that they open offline.</p>
<h2>Who sees it</h2>
<p>An idea is private until you share it. Then the friends you chose see it. Your comments show under your name to everyone who can see that idea, and its author sees your rating. Anyone who has your handle or invite code can see your name. No other user sees your email address. When something is reported, we read it.</p>
<p>Apple or Google handles a subscription, and gets your account's random id with the purchase. Crash reports go to Google's Firebase Crashlytics only if you turn them on in Profile, and carry neither your content nor your account.</p>
<h2>Deleting your account</h2>
<p>Ask in the app under Profile, or <a href="/delete-account">on this site</a>. Your account is hidden and signed out at once. After ${ERASURE_DELAY_DAYS} days, or sooner if you choose “Erase now”, we erase everything above. Until then you can sign in to keep it. Within ${PROMISED_DAYS} days of your request, no backup holds it either.</p>
<p>This is all that remains, and none of it names you:</p>
<ul>
<li>“Comment removed”, without author or text, where someone replied to you.</li>
<li>The reason and date of a report by you or about you.</li>
<li>A hash of your account's random id, for ${LEDGER_DAYS} days, so that restoring a backup cannot bring the account back.</li>
<li>Hashes of your ended sign-ins, for ${SESSION_DAYS} days, so that your other devices learn of the deletion and clear themselves.</li>
</ul>
<p>Deleting your account does not cancel a subscription. Cancel it in the App Store or on Google Play.</p>
<h2>Your rights</h2>
<p>“Download my data” in Profile gives you a copy of your data, on any plan. You can correct your name, handle and address there too. To object to a use of your data, to restrict it, or to ask anything else, write to ${contact}. You can also complain to your data protection authority.</p>
</article>`,
  };
}
