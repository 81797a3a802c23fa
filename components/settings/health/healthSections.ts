import { openScope } from '@/components/app/openScreen';
import type { IconName } from '@/components/ui/Icon';
import type { StatusCardProps } from '@/components/ui/StatusCard';
import { getDisplayTitle } from '@/lib/tasks/title';
import { deleteTaskLosses, removeCycles } from '@/stores/actions/comparisons';
import { startReview } from '@/stores/actions/reviews';
import type { AppStore } from '@/stores/appStore';
import type { HealthReport } from '@/stores/selectors/health';

import { describeBuriedTask, describeCycle, describeWeakTopTask } from './findingTexts';

export interface HealthSection {
  title: string;
  findings: StatusCardProps[];
  /** Shown when there are no findings. */
  healthyStatus: Pick<StatusCardProps, 'title' | 'text'>;
}

function buildFinding(icon: IconName, title: string, text: string, onFix: () => void): StatusCardProps {
  const action = { label: 'Fix', accessibilityLabel: `Fix ${title}`, onPress: onFix };
  return { icon, tone: 'warning', title, text, action };
}

export function buildHealthSections(store: AppStore, report: HealthReport, now: number): HealthSection[] {
  return [
    {
      title: 'Cycles',
      findings: report.cycles.map(({ tasks }) =>
        buildFinding('repeat', 'Conflicting answers', describeCycle(tasks), () => removeCycles(store)),
      ),
      healthyStatus: {
        title: 'No cycles',
        text:
          report.comparisonCount > 1
            ? `None of your ${report.comparisonCount} comparisons contradict each other.`
            : 'No answer contradicts another.',
      },
    },
    {
      title: 'Buried tasks',
      findings: report.buriedTasks.map((finding) =>
        buildFinding('arrowDown', getDisplayTitle(finding.task), describeBuriedTask(finding, now), () =>
          deleteTaskLosses(store, finding.task.id),
        ),
      ),
      healthyStatus: { title: 'Nothing buried', text: 'No old answer hides an urgent task.' },
    },
    {
      title: 'Weak top candidates',
      findings: report.weakTopTasks.map(({ scope, ...finding }) =>
        buildFinding(
          'help',
          getDisplayTitle(finding.task),
          describeWeakTopTask(finding, scope.name, now),
          () => {
            startReview(store, scope.id);
            openScope(scope);
          },
        ),
      ),
      healthyStatus: { title: 'No weak #1', text: 'None rests on old answers or ties.' },
    },
  ];
}
