import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { listRecords } from '@/lib/sync/syncedTables';
import type { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';
import { START_TIME } from '@/test/sync/syncDevices';
import { SyncSimulation } from '@/test/sync/SyncSimulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Removes the phone and returns its backup, which is either newer or older than the phone's key in the cloud. */
async function losePhone(simulation: SyncSimulation): Promise<FakeStorageGateway> {
  const isBackupNewerThanKey = simulation.getRandom() < 0.5;
  if (isBackupNewerThanKey) simulation.setOnline('phone', false);
  await simulation.performActions(8);
  const backup = await simulation.createBackup('phone');
  if (!isBackupNewerThanKey) {
    await simulation.performActions(8);
    await simulation.uploadEdits('phone');
  }
  simulation.removeDevice('phone');
  return backup;
}

/** Returns the backup of the phone. The spare device is offline for 60 days. */
async function runScenario(simulation: SyncSimulation): Promise<FakeStorageGateway> {
  for (const deviceId of ['phone', 'tablet', 'spare']) {
    await simulation.addDevice(deviceId);
    simulation.setOnline(deviceId, true);
  }
  await simulation.performActions(16);

  simulation.setOnline('spare', false);
  const backup = await losePhone(simulation);
  await simulation.skipDays(20);
  await simulation.addDevice('restored', backup.clone());
  await simulation.performActions(6);
  simulation.setOnline('restored', true);
  await simulation.performActions(8);

  await simulation.skipDays(40);
  await simulation.addDevice('installed');
  await simulation.performActions(6);
  simulation.setOnline('installed', true);
  simulation.setOnline('spare', true);
  await simulation.performActions(10);
  return backup;
}

function countWrites({ devices }: SyncSimulation): number {
  return sumBy(
    devices,
    ({ gateways }) => gateways.cloudSync.writeCount + gateways.storage.writtenKeys.length,
  );
}

async function expectConvergence(simulation: SyncSimulation): Promise<void> {
  await simulation.settleDevices();
  const writeCount = countWrites(simulation);
  await simulation.settleDevices();

  const [state, ...otherStates] = simulation.devices.map(({ store }) => store.getState());
  for (const otherState of otherStates) {
    expect(sortBy(listRecords(otherState), 'id')).toEqual(sortBy(listRecords(state), 'id'));
  }
  expect(countWrites(simulation)).toBe(writeCount);
  expect(simulation.editLog.findLostRecords(state)).toEqual([]);
  expect(simulation.editLog.findResurrectedRecords(state)).toEqual([]);
}

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'devices converge on the last edits and stop writing (seed %i)',
  async (seed) => {
    const simulation = new SyncSimulation(seed);

    const backup = await runScenario(simulation);
    await expectConvergence(simulation);

    // The same backup is restored again after the tombstones have been purged.
    await simulation.skipDays(100);
    await simulation.addDevice('restored-late', backup.clone());
    await expectConvergence(simulation);
  },
);
