export { FeedbackPanel } from './presentations/feedback-panel';
export { RatingSection } from './presentations/rating-section';
export { ToRateCard } from './presentations/to-rate-card';
