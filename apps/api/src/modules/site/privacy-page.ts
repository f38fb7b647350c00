import type { Settings } from '../../common/config/settings';
import { html } from '../../common/pages/html';
import type { Page } from '../../common/pages/page';

export function privacyPage({ operator }: Settings): Page {
  return {
    title: 'Privacy',
    content: html`<article>
<p>${operator.name} is responsible for your data. Write to <a href="mailto:${operator.email}">${operator.email}</a>.</p>
<p>We store your address, your profile, your ideas and what you and your friends say about them, on servers in the EU, only to run the app.</p>
</article>`,
  };
}
