import type { WidgetActionFile } from './widgetAction';

// Swift decodes these types and draws them unchanged. Every key is always present; an absent value is null.
// Headings are in sentence case, and the views uppercase them.

/** The intent copies `kind` and `payload` into an action file without interpreting them. */
export interface WidgetButton extends Pick<WidgetActionFile, 'kind' | 'payload'> {
  accessibilityLabel: string;
}

export interface WidgetDueLabel {
  /** A compact label such as "2h" or "1d ovd". */
  text: string;
  isOverdue: boolean;
  /**
   * Epoch milliseconds to draw as a time of day instead of `text`. Set only in the live activity, which has no
   * timeline to keep a label such as "45m" current.
   */
  clockTime: number | null;
}

export interface WidgetTask {
  id: string;
  title: string;
  listName: string;
  /** `#RRGGBB`, or null when the list is unknown. */
  listColor: string | null;
  due: WidgetDueLabel | null;
  /** Opens the task's details. */
  url: string;
  accessibilityLabel: string;
}

/** A task with a complete circle. */
export interface WidgetTaskRow extends WidgetTask {
  /** Null unless the task's slot is confirmed. */
  rankLabel: string | null;
  /** True while a second tap can undo the completion. */
  isChecked: boolean;
  button: WidgetButton;
}

export interface WidgetChoice extends WidgetTask {
  button: WidgetButton;
}

export interface WidgetPair {
  /** "Which matters more?" or "Which is #3?". */
  heading: string;
  /** The heading of the small and rectangular families. */
  shortHeading: string;
  /** "4 left". */
  remainingLabel: string;
  /** The circular family: "4" over "left", in a ring filled to `progress` (0 to 1). */
  gauge: { valueLabel: string; unitLabel: string; progress: number };
  /** Replaces `remainingLabel` and `gauge` for VoiceOver. */
  accessibilityLabel: string;
  /** Always two. */
  choices: WidgetChoice[];
}

export interface WidgetMessage {
  /** An SF Symbol name. */
  symbolName: string;
  tone: 'neutral' | 'success';
  title: string;
  detail: string;
}

/**
 * A family with room for one element draws the first of `message`, `topTask` and `pair` that is not null. At
 * least one is set, and `message` excludes the other two.
 */
interface RankingContent {
  heading: string;
  /** "8 tasks". */
  countLabel: string | null;
  /** Opens the scope. */
  url: string;
  message: WidgetMessage | null;
  topTask: WidgetTaskRow | null;
  pair: WidgetPair | null;
  /** The last line of the live activity and of the medium and larger families. It can contain a task title. */
  footer: string | null;
}

export interface ScopeContent extends RankingContent {
  /** The tasks after `topTask`, for the large families, which draw as many as fit. */
  rows: WidgetTaskRow[];
  /** The inline family's text. It can contain a task title. */
  inlineText: string;
}

/** The live activity's content state. Together with the attributes it encodes to under 4 KB. */
export interface ActivityContent extends RankingContent {
  /** The compact and minimal Dynamic Island. `badgeLabel` is null when `symbolName` is drawn instead. */
  island: {
    badgeLabel: string | null;
    symbolName: string;
    trailingLabel: WidgetDueLabel | null;
    accessibilityLabel: string;
  };
}

export interface ActivityAttributes {
  scopeId: string;
}

interface DeadlineRow extends WidgetTask {
  noteLine: string | null;
}

export interface DeadlineList {
  rows: DeadlineRow[];
  /** "+2 more" or "+38 overdue". */
  overflowLabel: string | null;
}

export interface DeadlinesContent {
  heading: string;
  url: string;
  /** When set, both lists are empty. */
  message: WidgetMessage | null;
  medium: DeadlineList;
  large: DeadlineList;
  footer: string | null;
}

export interface WidgetEntry<Content> {
  /** Epoch milliseconds from which `content` is shown. */
  date: number;
  content: Content;
}

export interface WidgetTimeline<Content> {
  /** Never empty, in ascending order. The first entry is dated `now`. */
  entries: WidgetEntry<Content>[];
  /** Epoch milliseconds at which WidgetKit should request the next timeline. */
  reloadAt: number;
}
