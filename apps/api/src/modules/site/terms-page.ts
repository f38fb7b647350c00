import { FREE_GROUP_LIMIT, TRIAL_DAYS } from '@ideas/rules';
import type { Settings } from '../../common/config/settings';
import { html } from '../../common/pages/html';
import type { Page } from '../../common/pages/page';

export function termsPage({ operator }: Settings): Page {
  return {
    title: 'Terms of use',
    content: html`<article>
<p>${operator.name} runs this service. Write to <a href="mailto:${operator.email}">${operator.email}</a> with any question or complaint.</p>
<h2>Your account</h2>
<p>An account is free and belongs to one person, who must be 16 or older. Keep your password to yourself.</p>
<h2>Your ideas</h2>
<p>What you capture stays yours. We store it, and show it to the friends you share it with, and use it for nothing else. Friends can remember or copy what they have seen, so share with care.</p>
<h2>Plans</h2>
<p>The free plan has unlimited ideas and ${FREE_GROUP_LIMIT} groups, and lets you rate and discuss what friends share. Pro adds sharing, feedback on your own ideas and unlimited groups. A new account has Pro for ${TRIAL_DAYS} days at no cost.</p>
<p>Pro is a monthly subscription that your app store bills and renews until you cancel it there. Without Pro your shares pause, and nothing is deleted.</p>
<h2>What is not allowed</h2>
<p>We do not tolerate harassment, spam, illegal content, or content that you have no right to share. You can block any person and report any idea, comment or person in the app. We review reports and take down content that breaks these terms.</p>
<h2>Leaving</h2>
<p>You can download your data and <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy notice</a> says what we store and for how long.</p>
<h2>Your rights</h2>
<p>Nothing here limits the rights that consumer law gives you.</p>
</article>`,
  };
}
