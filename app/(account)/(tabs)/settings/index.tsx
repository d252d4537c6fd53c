export { default } from '@/src/modules/settings/screens/SettingsScreen';
