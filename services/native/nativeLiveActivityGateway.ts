import { liveActivityModule } from '@/modules/widgets';
import type { LiveActivityGateway } from '@/services/gateways/liveActivityGateway';

/** Content is passed as JSON, so that Swift decodes it exactly as it decodes the widget script's output. */
export const nativeLiveActivityGateway: LiveActivityGateway = {
  areActivitiesEnabled: () => liveActivityModule.areActivitiesEnabled(),
  getActivityIds: () => liveActivityModule.getActivityIds(),
  startActivity: ({ scopeId }, content) => liveActivityModule.startActivity(scopeId, JSON.stringify(content)),
  updateActivity: (activityId, content) =>
    liveActivityModule.updateActivity(activityId, JSON.stringify(content)),
  endActivity: (activityId) => liveActivityModule.endActivity(activityId),
};
