import type { LiveActivityGateway } from '@/services/gateways/liveActivityGateway';
import type { ActivityAttributes, ActivityContent } from '@/types/widgetContent';

const MAX_ACTIVITY_BYTES = 4096;

interface Activity {
  attributes: ActivityAttributes;
  content: ActivityContent;
}

export class FakeLiveActivityGateway implements LiveActivityGateway {
  /** The running activities by id. Removing one acts as a dismissal by the user or the system. */
  readonly activities = new Map<string, Activity>();
  readonly calls: ('start' | 'update' | 'end')[] = [];
  isEnabled = true;
  /** When set, `startActivity` rejects with this error. */
  startError: Error | null = null;

  async areActivitiesEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async getActivityIds(): Promise<string[]> {
    return [...this.activities.keys()];
  }

  async startActivity(attributes: ActivityAttributes, content: ActivityContent): Promise<string> {
    this.calls.push('start');
    if (!this.isEnabled) throw new Error('Live Activities are disabled');
    if (this.startError) throw this.startError;
    const activityId = `activity-${this.calls.length}`;
    this.setActivity(activityId, { attributes, content });
    return activityId;
  }

  async updateActivity(activityId: string, content: ActivityContent): Promise<void> {
    this.calls.push('update');
    const activity = this.activities.get(activityId);
    if (activity) this.setActivity(activityId, { ...activity, content });
  }

  async endActivity(activityId: string): Promise<void> {
    this.calls.push('end');
    this.activities.delete(activityId);
  }

  private setActivity(activityId: string, activity: Activity): void {
    const byteCount = new TextEncoder().encode(JSON.stringify(activity)).length;
    if (byteCount > MAX_ACTIVITY_BYTES) {
      throw new RangeError(`activity must be at most ${MAX_ACTIVITY_BYTES} bytes, received ${byteCount}`);
    }
    this.activities.set(activityId, activity);
  }
}
