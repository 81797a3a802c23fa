import type { ActivityAttributes, ActivityContent } from '@/types/widgetContent';

export interface LiveActivityGateway {
  /** Returns false when the user has turned off Live Activities for the app. */
  areActivitiesEnabled(): Promise<boolean>;
  /** Returns the ids of the activities that have neither ended nor been dismissed. */
  getActivityIds(): Promise<string[]>;
  /** Returns the new activity's id. Rejects when the system refuses the request. */
  startActivity(attributes: ActivityAttributes, content: ActivityContent): Promise<string>;
  /** Does nothing when `activityId` is unknown. */
  updateActivity(activityId: string, content: ActivityContent): Promise<void>;
  /** Removes the activity immediately. Does nothing when `activityId` is unknown. */
  endActivity(activityId: string): Promise<void>;
}
