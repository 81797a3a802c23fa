import type { IconName } from '@/components/ui/Icon';
import type { DayKind } from '@/types/scope';

export const DAY_ICONS: Record<DayKind, IconName> = { today: 'sun', tomorrow: 'sunrise' };
