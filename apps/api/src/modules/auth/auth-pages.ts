import { LENGTH } from '@ideas/contract';
import {
  checkField,
  emailField,
  errorOf,
  type FormState,
  hiddenFields,
  passwordField,
} from '../../common/pages/form';
import { html } from '../../common/pages/html';
import type { Page } from '../../common/pages/page';

const PASSWORD_HINT = `At least ${LENGTH.password.min} characters.`;

function authorizeLink(request: Record<string, string>, intent: string): string {
  return `/auth/authorize?${new URLSearchParams({ ...request, intent })}`;
}

export function signUpPage(request: Record<string, string>, form: FormState): Page {
  const terms = html`I accept the <a href="/terms" target="_blank">terms</a> and have read the <a href="/privacy" target="_blank">privacy notice</a>.`;
  return {
    title: 'Create account',
    status: form.status,
    content: html`<p class="soft">It is free, and starts with 14 days of Pro.</p>
<form method="post" action="/auth/authorize">${hiddenFields(request)}
${emailField(form)}${passwordField(form, 'new', PASSWORD_HINT)}${checkField(form, 'terms', terms)}
${errorOf(form, 'form')}<button type="submit">Create account</button></form>
<nav><a href="${authorizeLink(request, 'sign-in')}">I have an account already</a></nav>`,
  };
}

export function signInPage(request: Record<string, string>, form: FormState): Page {
  return {
    title: 'Sign in',
    status: form.status,
    content: html`<p class="soft">Welcome back.</p>
<form method="post" action="/auth/authorize">${hiddenFields(request)}
${emailField(form)}${passwordField(form, 'current')}
${errorOf(form, 'form')}<button type="submit">Sign in</button></form>
<nav><a href="/auth/forgot">Forgot your password?</a>
<a href="${authorizeLink(request, 'sign-up')}">I am new here</a></nav>`,
  };
}

export function forgotPage(form: FormState): Page {
  return {
    title: 'Reset your password',
    status: form.status,
    content: html`<p class="soft">We will mail you a link, if you have confirmed your address.</p>
<form method="post" action="/auth/forgot">${emailField(form)}
${errorOf(form, 'form')}<button type="submit">Send the link</button></form>`,
  };
}

export const linkSentPage: Page = {
  title: 'Check your mail',
  content: html`<p class="card">If that is the confirmed address of an account, a link is on its way. It works for an hour.</p>`,
};

export function resetPage(token: string, form: FormState): Page {
  return {
    title: 'Choose a new password',
    status: form.status,
    content: html`<p class="soft">This signs you out on every device.</p>
<form method="post" action="/auth/reset">${hiddenFields({ token })}${passwordField(form, 'new', PASSWORD_HINT)}
${errorOf(form, 'form')}<button type="submit">Save password</button></form>
<nav><a href="/auth/forgot">Ask for a new link</a></nav>`,
  };
}

export const passwordChangedPage: Page = {
  title: 'Password changed',
  content: html`<p class="card">Go back to the app and sign in with your new password.</p>`,
};
