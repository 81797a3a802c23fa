import { advanceTime, pressButton } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';

import { COMPLETE_DELAY_MS, CompleteCircle } from './CompleteCircle';

async function renderPressedCircle() {
  const onComplete = jest.fn();
  const { unmount } = await renderInApp(<CompleteCircle label="Complete" onComplete={onComplete} />);
  await pressButton('Complete');
  return { onComplete, unmount };
}

test('does not complete while the check is shown', async () => {
  const { onComplete } = await renderPressedCircle();

  await advanceTime(COMPLETE_DELAY_MS - 1);

  expect(onComplete).not.toHaveBeenCalled();
});

test('completes once after a double tap', async () => {
  const { onComplete } = await renderPressedCircle();

  await pressButton('Complete');
  await advanceTime(COMPLETE_DELAY_MS);

  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('completes when it is unmounted during the delay', async () => {
  const { onComplete, unmount } = await renderPressedCircle();

  unmount();
  await advanceTime(COMPLETE_DELAY_MS);

  expect(onComplete).toHaveBeenCalledTimes(1);
});
