export { NotificationsScreen as default } from '@/features/notification/presentations/notifications-screen';
