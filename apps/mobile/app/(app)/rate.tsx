export { RateScreen as default } from '@/features/rating/presentations/rate-screen';
