import type { FocusSession } from '@/types/focusSession';

export interface WidgetsSlice {
  focusSession: FocusSession | null;
  /** Tasks completed in a widget whose undo interval has not elapsed. The app hides them. */
  widgetCompletedTaskIds: string[];
}

export const initialWidgetsSlice: WidgetsSlice = { focusSession: null, widgetCompletedTaskIds: [] };
