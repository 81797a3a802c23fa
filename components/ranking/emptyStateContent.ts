import { DAY_ICONS } from '@/components/tasks/dayIcons';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { formatCount } from '@/lib/text/plural';
import type { AppState } from '@/stores/appStore';
import { selectCompletedCount, selectScopeTasks } from '@/stores/selectors/scopes';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import type { Scope } from '@/types/scope';

interface EmptyStateContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** Explains why `scope` has no candidate. */
export function selectEmptyStateContent(state: AppState, scope: Scope): EmptyStateContent {
  if (!state.hasFetchedTasks) {
    return {
      icon: 'inbox',
      tone: 'neutral',
      title: 'Nothing loaded yet',
      text: 'Your tasks show up here as soon as Reminders answers.',
    };
  }

  const { laterTasks, upcomingTasks } = selectScopeTasks(state, scope.id);
  const completedCount = selectCompletedCount(state, scope.id);
  if (completedCount > 0 && laterTasks.length === 0) {
    return {
      icon: 'checkCircle',
      tone: 'success',
      title: scope.kind === 'workspace' ? 'All done' : `All done for ${scope.kind}`,
      text: `You finished ${formatCount(completedCount, 'task')}.\nEnjoy the rest of your day.`,
    };
  }
  if (laterTasks.length + upcomingTasks.length > 0) {
    return {
      icon: 'clock',
      title: 'Nothing for right now',
      text: 'The tasks below join the ranking when their time comes.',
    };
  }
  if (scope.kind === 'workspace') {
    return {
      icon: 'layers',
      title: 'No tasks yet',
      text: 'Open reminders from this workspace’s lists show up here.',
    };
  }

  const undatedCount = selectOpenTasks(state).filter((task) => task.dueAt === null).length;
  const suggestion =
    undatedCount > 0
      ? `Plan can add your ${formatCount(undatedCount, 'reminder')} with no date.`
      : 'Add one, or plan your day from your lists.';
  return {
    icon: DAY_ICONS[scope.kind],
    title: 'No tasks yet',
    text: `Reminders due ${scope.kind} show up here.\n${suggestion}`,
  };
}
