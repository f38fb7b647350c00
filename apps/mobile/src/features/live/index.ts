export { useLiveEvents } from './presentations/use-live-events';
