import type { Outcome } from '../services/purchases';

interface Notice {
  title: string;
  message?: string;
  tone?: 'danger';
}

export const NOTICES: Record<Exclude<Outcome, 'cancelled'>, Notice> & { cancelled: null } = {
  pro: { title: 'Pro is active' },
  cancelled: null,
  nothing: {
    title: 'No subscription to restore',
    message: 'If you have one, check that this device uses the store account that bought it.',
  },
  pending: {
    title: 'Waiting for the payment',
    message: 'Open the app once the store has confirmed it, and Pro starts.',
  },
  unconfirmed: {
    title: 'Your purchase is not confirmed yet',
    message: 'There is no need to buy again. The app keeps trying, or you can tap Restore.',
  },
  'store-failed': {
    title: "The store couldn't complete that",
    message: 'Your plan has not changed. Check your connection and payment method.',
    tone: 'danger',
  },
};
