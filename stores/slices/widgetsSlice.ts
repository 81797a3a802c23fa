import type { FocusSession } from '@/types/focusSession';
import type { CompleteAction } from '@/types/widgetAction';

export interface WidgetsSlice {
  focusSession: FocusSession | null;
  /** Widget completions that are not applied yet, because a second tap can still undo them. */
  undoableWidgetCompletions: CompleteAction[];
  /** The tasks of `undoableWidgetCompletions`. The app hides them. */
  widgetCompletedTaskIds: string[];
}

export const initialWidgetsSlice: WidgetsSlice = {
  focusSession: null,
  undoableWidgetCompletions: [],
  widgetCompletedTaskIds: [],
};
