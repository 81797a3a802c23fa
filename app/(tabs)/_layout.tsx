export { TabNavigator as default } from '@/components/app/TabNavigator';
