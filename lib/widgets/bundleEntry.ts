// The exports of this file are the members of the global `ForemostWidgets` in the widget extension.

import type { WidgetTimeline } from '@/types/widgetContent';
import type { BuildTimelineJson } from '@/types/widgetScript';

import { parseActionFile } from './actionFile';
import { buildActivityTimeline } from './buildActivityTimeline';
import { buildDeadlinesTimeline } from './buildDeadlinesTimeline';
import { buildWidgetTimeline } from './buildWidgetTimeline';
import { parseSnapshot } from './snapshotFile';
import type { TimelineInput } from './timeline';

function wrapWithJson<Snapshot>(
  buildTimeline: (input: TimelineInput<Snapshot>) => WidgetTimeline<unknown>,
): BuildTimelineJson {
  return (snapshotJson, actionFilesJson, now) => {
    const actionTexts: string[] = JSON.parse(actionFilesJson);
    const pendingActions = actionTexts.flatMap((text) => parseActionFile(text) ?? []);
    return JSON.stringify(
      buildTimeline({ snapshot: parseSnapshot<Snapshot>(snapshotJson), pendingActions, now }),
    );
  };
}

const buildScopeTimelineJson = wrapWithJson(buildWidgetTimeline);
const buildDeadlinesTimelineJson = wrapWithJson(buildDeadlinesTimeline);
const buildActivityTimelineJson = wrapWithJson(buildActivityTimeline);

export {
  buildActivityTimelineJson as buildActivityTimeline,
  buildDeadlinesTimelineJson as buildDeadlinesTimeline,
  buildScopeTimelineJson as buildScopeTimeline,
};
