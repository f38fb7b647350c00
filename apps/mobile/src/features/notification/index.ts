export { useAlerts } from './presentations/use-alerts';
export { pushFeed } from './services/push-feed';
