import { createScope } from '@/lib/scopes/defaultScopes';
import { createPayload } from '@/lib/sync/payload';
import { getCloudKey } from '@/services/sync/cloudCopies';
import { encodePayload } from '@/services/sync/payloadCodec';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';

const DEVICE_ID = 'ipad';

/** Writes the cloud key of a second device whose only record is a workspace of all lists. */
export function writeRemoteWorkspace({ cloudSync, device }: FakeGateways, { deleted = false } = {}): void {
  const now = device.getNow();
  const workspace = {
    ...createScope({ id: 'from-ipad', kind: 'workspace', name: 'From my iPad', createdAt: now }),
    includesAllLists: true,
    deleted,
    updatedAt: now,
    updatedBy: DEVICE_ID,
  };
  const payload = createPayload({
    deviceId: DEVICE_ID,
    writtenAt: now,
    watermarks: { [DEVICE_ID]: now },
    restoredFrom: {},
    tables: { comparisons: [], scopes: [workspace], dayMemberships: [] },
  });
  cloudSync.cloud.setItem(getCloudKey(DEVICE_ID), encodePayload(payload));
}
