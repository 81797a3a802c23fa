export { HealthScreen as default } from '@/components/settings/health/HealthScreen';
