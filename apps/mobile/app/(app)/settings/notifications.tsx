export { AlertSettingsScreen as default } from '@/features/notification/presentations/alert-settings-screen';
