import { ZodError } from 'zod';
import { Problem } from '../problem';
import { type Html, html } from './html';

/** What a person sent, and what was wrong with it: by field name, or under `form`. */
export interface FormState {
  values: Record<string, unknown>;
  errors: Record<string, string>;
  status: number;
}

export const BLANK_FORM: FormState = { values: {}, errors: {}, status: 200 };

export function formValues(body: unknown): Record<string, unknown> {
  return typeof body === 'object' && body !== null ? { ...body } : {};
}

/** The form to show again after a refusal. Any other error is thrown on. */
export function refusedForm(values: Record<string, unknown>, error: unknown): FormState {
  if (error instanceof Problem && error.status < 500) {
    return { values, errors: { form: error.message }, status: error.status };
  }
  if (!(error instanceof ZodError)) throw error;
  const messages = error.issues.toReversed().map(({ path, message }) => [String(path[0]), message]);
  return { values, errors: Object.fromEntries(messages), status: 400 };
}

export function errorOf({ errors }: FormState, name: string): Html | false {
  return (
    name in errors && html`<p class="error" id="${name}-error" role="alert">${errors[name]}</p>`
  );
}

function invalidMark({ errors }: FormState, name: string): Html | false {
  return name in errors && html`aria-invalid="true" aria-describedby="${name}-error"`;
}

export function emailField(form: FormState): Html {
  const { email } = form.values;
  return html`<div><label for="email">Email</label>
<input id="email" name="email" type="email" autocomplete="username" autocapitalize="none" required
  value="${typeof email === 'string' && email}" ${invalidMark(form, 'email')}>${errorOf(form, 'email')}</div>`;
}

export function passwordField(form: FormState, kind: 'current' | 'new', hint?: string): Html {
  return html`<div><label for="password">Password</label>
<input id="password" name="password" type="password" autocomplete="${kind}-password" required
  ${invalidMark(form, 'password')}>${errorOf(form, 'password') || (hint && html`<small>${hint}</small>`)}</div>`;
}

export function checkField(form: FormState, name: string, label: Html): Html {
  return html`<div><label class="check"><input name="${name}" type="checkbox" required
  ${Boolean(form.values[name]) && html`checked`} ${invalidMark(form, name)}><span>${label}</span></label>${errorOf(form, name)}</div>`;
}

export function hiddenFields(values: Record<string, string>): Html[] {
  return Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}">`,
  );
}
