import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, SETTLE_DURATION_MS } from '@/test/interactions';
import { buildTodayTasks, renderToday } from '@/test/rankingScreen';

test('keeps a task menu closed when its task disappears and returns', async () => {
  const { gateways } = await renderToday(['A']);
  await pressButton('Actions for A');
  gateways.reminders.importState({ tasks: [] });
  await advanceTime(SETTLE_DURATION_MS);

  gateways.reminders.importState({ tasks: buildTodayTasks(['A']) });
  await advanceTime(SETTLE_DURATION_MS);

  expect(screen.queryByTestId('menu')).toBeNull();
});
