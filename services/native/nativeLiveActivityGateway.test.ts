import { buildActivityTimeline } from '@/lib/widgets/buildActivityTimeline';
import { liveActivityModule } from '@/modules/widgets';

import { nativeLiveActivityGateway } from './nativeLiveActivityGateway';

jest.mock('@/modules/widgets', () => ({
  liveActivityModule: { startActivity: jest.fn(), updateActivity: jest.fn() },
}));

const { content } = buildActivityTimeline({ snapshot: null, pendingActions: [], now: 0 }).entries[0];

test('starts an activity with the scope id and the content as JSON', async () => {
  await nativeLiveActivityGateway.startActivity({ scopeId: 'tomorrow' }, content);

  expect(liveActivityModule.startActivity).toHaveBeenCalledWith('tomorrow', JSON.stringify(content));
});

test('updates an activity with the content as JSON', async () => {
  await nativeLiveActivityGateway.updateActivity('activity-1', content);

  expect(liveActivityModule.updateActivity).toHaveBeenCalledWith('activity-1', JSON.stringify(content));
});
