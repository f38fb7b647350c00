import { html } from './html';

/** The app's look, for the pages that the server draws. */
export const style = html`<style>
:root { color-scheme: light dark; --ground: #F4F4F2; --card: #FFF; --text: #1C1B19; --soft: #64625C;
  --edge: #8B8982; --link: #935200; --danger: #C22F2A; --wash: #FFF3D6 }
@media (prefers-color-scheme: dark) { :root { --ground: #121211; --card: #1E1E1C; --text: #F5F4F1;
  --soft: #ABA9A2; --edge: #74726C; --link: #FFC657; --danger: #FF8A80; --wash: #382A0C } }
* { box-sizing: border-box }
body { margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif }
main { max-width: 30rem; margin: 0 auto; padding: 32px 16px 48px }
main:has(article) { max-width: 42rem }
h1 { font-size: 1.875rem; line-height: 1.2; letter-spacing: -.01em; margin: 24px 0 8px }
h2 { font-size: 1.1875rem; margin: 24px 0 4px }
a { color: var(--link); font-weight: 600 }
.brand { display: flex; align-items: center; gap: 10px; font-weight: 600 }
.soft, small { color: var(--soft) }
small { display: block; font-size: .8125rem; margin-top: 4px }
form, article, .card { background: var(--card); border-radius: 20px; padding: 20px; margin: 20px 0 }
article > :first-child { margin-top: 0 }
form { display: grid; gap: 16px }
label { display: block; font-weight: 600; font-size: .9375rem }
input:not([type=checkbox]) { width: 100%; min-height: 50px; margin-top: 6px; padding: 0 14px; font: inherit;
  color: inherit; background: transparent; border: 1px solid var(--edge); border-radius: 14px }
input[aria-invalid] { border-color: var(--danger) }
:focus-visible { outline: 2px solid var(--link); outline-offset: 1px }
.check { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 400 }
.check input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: #FFB627 }
button { min-height: 52px; border: 0; border-radius: 14px; background: #FFB627; color: #231600;
  font: inherit; font-weight: 600; cursor: pointer }
button:active { opacity: .8 }
button.danger { background: var(--danger); color: var(--card) }
.error { color: var(--danger); font-size: .9375rem; margin: 4px 0 0 }
.note { background: var(--wash); border-radius: 14px; padding: 12px 16px }
nav a { display: block; padding: 10px; text-align: center }
table { width: 100%; border-collapse: collapse; font-size: .9375rem; overflow-wrap: break-word }
th, td { padding: 8px 8px 8px 0; text-align: start; vertical-align: top; border-top: 1px solid var(--ground) }
</style>`;
