import type { DeletionReceipt } from '@ideas/contract';
import { ERASURE_DELAY_DAYS } from '@ideas/rules';
import { inWords } from '../../common/in-words';
import {
  checkField,
  emailField,
  errorOf,
  type FormState,
  passwordField,
} from '../../common/pages/form';
import { html } from '../../common/pages/html';
import type { Page } from '../../common/pages/page';
import { BILLING_NOTE } from './deletion-mails';
import { PROMISED_DAYS } from './retention';

const billingNote = html`<p class="note">${BILLING_NOTE}</p>`;

export function requestPage(form: FormState): Page {
  return {
    title: 'Delete your account',
    status: form.status,
    content: html`<p>Your account disappears for your friends at once. After ${ERASURE_DELAY_DAYS} days we erase your profile, ideas, photos, recordings, ratings and comments, and within ${PROMISED_DAYS} days no backup holds them.</p>
<p class="soft">Until it is erased, you can sign in to keep the account or download your data.</p>
${billingNote}
<form method="post" action="/delete-account">${emailField(form)}${passwordField(form, 'current')}
${checkField(form, 'confirm', html`I want my account and data deleted.`)}
${errorOf(form, 'form')}<button class="danger" type="submit">Delete my account and data</button></form>
<nav><a href="/auth/forgot">Forgot your password?</a><a href="/privacy">What we store and erase</a></nav>`,
  };
}

export function requestedPage({ erasesAt }: DeletionReceipt): Page {
  return {
    title: 'Deletion pending',
    content: html`<p class="card">Your account is hidden and signed out everywhere. We will erase it on <strong>${inWords(erasesAt)}</strong>.</p>
${billingNote}
<nav><a href="/">Sign in to keep it, download your data or erase it now</a></nav>`,
  };
}
