export { TroubleshooterScreen as default } from '@/components/settings/troubleshooter/TroubleshooterScreen';
