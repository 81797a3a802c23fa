import { act, screen, within } from '@testing-library/react-native';

import { COMPLETE_DELAY_MS } from '@/components/ui/CompleteCircle';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import type { Task } from '@/types/task';

import { answerPairs } from './answerPairs';
import { buildTasks } from './builders';
import { FakeRemindersGateway } from './fakes/FakeRemindersGateway';
import { advanceTime, pressButton, pressElement, pressMenuItem, SETTLE_DURATION_MS } from './interactions';
import { renderApp } from './renderApp';

export function buildTodayTasks(ids: string[], overrides: Partial<Task> = {}): Task[] {
  return buildTasks(ids, { dueAt: getCalendarDate(Date.now()), ...overrides });
}

/** Launches the app on Today with one task per id, and records `pairs` (`winnerId>loserId`) as answers. */
export async function renderToday(ids: string[], pairs: string[] = []) {
  const app = await renderApp({
    gateways: { reminders: new FakeRemindersGateway({ tasks: buildTodayTasks(ids) }) },
  });
  await act(async () => answerPairs(app.store, pairs));
  return app;
}

export function getChoiceTitles(): string[] {
  return screen.queryAllByTestId('choice-title').map((element) => element.props.children);
}

export function getTopTaskTitle(): string | undefined {
  return screen.queryByTestId('top-task-title')?.props.children;
}

export function getRowTitles(): string[] {
  return screen.queryAllByTestId('task-row-title').map((element) => element.props.children);
}

export async function chooseTask(title: string): Promise<void> {
  await pressElement(within(screen.getByTestId('comparison-card')).getByText(title));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Answers by `order`, most important first, until #1 is confirmed. Returns the number of answers. */
export async function answerUntilConfirmed(order: string[]): Promise<number> {
  let answerCount = 0;
  for (; getTopTaskTitle() === undefined; answerCount += 1) {
    const titles = getChoiceTitles();
    await chooseTask(order.filter((title) => titles.includes(title))[0]);
  }
  return answerCount;
}

export async function completeTask(title: string): Promise<void> {
  await pressButton(`Complete ${title}`);
  await advanceTime(COMPLETE_DELAY_MS + SETTLE_DURATION_MS);
}

export async function pressOverflowItem(label: string): Promise<void> {
  await pressButton('More');
  await pressMenuItem(label);
}

export async function pressTaskMenuItem(title: string, label: string): Promise<void> {
  await pressElement(screen.getAllByRole('button', { name: `Actions for ${title}` })[0]);
  await pressMenuItem(label);
}
