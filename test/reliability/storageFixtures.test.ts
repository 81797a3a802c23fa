// The fixtures are what version 1 of the app wrote. When a format changes, add a migration and leave them unchanged.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PERSISTED_FIELDS } from '@/services/persistence/persistedFields';
import { createPersistenceService } from '@/services/persistence/persistenceService';
import { decodeCopies, getTextsByDeviceId } from '@/services/sync/cloudCopies';
import { createAppStore } from '@/stores/appStore';
import { FakeDeviceGateway } from '@/test/fakes/FakeDeviceGateway';
import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';

function readFixture(name: string): string {
  return readFileSync(join(__dirname, '../fixtures/storage/v1', `${name}.json`), 'utf8');
}

function readFixtureData(name: string): unknown {
  return JSON.parse(readFixture(name)).data;
}

test.each(PERSISTED_FIELDS)('version 1 of %s decodes without loss', async (field) => {
  const storage = new FakeStorageGateway({ [`foremost.${field}`]: readFixture(field) });
  const device = new FakeDeviceGateway();
  const store = createAppStore(device);

  await createPersistenceService(store, { storage, device }).loadState();

  expect(store.getState()[field]).toEqual(readFixtureData(field));
  expect(store.getState().hasUnreadableData).toBe(false);
});

test('version 1 of the cloud payload decodes without loss', () => {
  const copies = decodeCopies(getTextsByDeviceId(JSON.parse(readFixture('cloudItems'))));

  expect(copies.get('phone')?.payload).toMatchObject({
    writtenAt: 1_799_400_000_010,
    watermarks: { phone: 1_799_400_000_009 },
    restoredFrom: { former: 1_799_400_000_000 },
    tables: {
      comparisons: readFixtureData('comparisons'),
      scopes: readFixtureData('scopes'),
      dayMemberships: readFixtureData('dayMemberships'),
    },
  });
});
