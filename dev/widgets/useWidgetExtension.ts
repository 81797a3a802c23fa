import { useEffect, useMemo, useState } from 'react';

import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeWidgetExtension } from '@/test/fakes/FakeWidgetExtension';
import type { WidgetActionFile } from '@/types/widgetAction';
import type { WidgetButton } from '@/types/widgetContent';

function loadTimelines(extension: FakeWidgetExtension, gateways: FakeGateways, scopeId: string) {
  const [activity] = gateways.liveActivity.activities.values();
  return {
    scope: extension.getScopeTimeline(scopeId),
    deadlines: extension.getDeadlinesTimeline(),
    activity: activity ? extension.getActivityTimeline(activity.attributes.scopeId) : null,
  };
}

/** Acts as WidgetKit: reloads after a tap, on the app's request, and at the date of the next entry. */
export function useWidgetExtension(gateways: FakeGateways, scopeId: string) {
  const extension = useMemo(() => new FakeWidgetExtension(gateways), [gateways]);
  const [timelines, setTimelines] = useState(() => loadTimelines(extension, gateways, scopeId));

  useEffect(() => {
    const unsubscribe = gateways.widget.subscribeToReloads(() =>
      setTimelines(loadTimelines(extension, gateways, scopeId)),
    );
    void gateways.widget.reloadTimelines();
    return unsubscribe;
  }, [extension, gateways, scopeId]);

  useEffect(() => {
    const dates = Object.values(timelines).flatMap((timeline) => timeline?.entries[1]?.date ?? []);
    if (dates.length === 0) return;
    const timer = setTimeout(
      () => gateways.widget.reloadTimelines(),
      Math.min(...dates) - gateways.device.getNow(),
    );
    return () => clearTimeout(timer);
  }, [gateways, timelines]);

  function tapButton(button: WidgetButton, source: WidgetActionFile['source']): void {
    extension.tapButton(button, source);
    void gateways.widget.reloadTimelines();
  }

  return {
    scopes: extension.getScopes(),
    scopeContent: timelines.scope.entries[0].content,
    deadlinesContent: timelines.deadlines.entries[0].content,
    activityContent: timelines.activity?.entries[0].content ?? null,
    tapButton,
  };
}
