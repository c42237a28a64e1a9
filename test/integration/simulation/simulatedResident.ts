import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { RecordNotFoundError } from '@/db/repository';

import { createPdfBytes } from '../support/documents';
import { createTestDevice } from '../support/testDevice';
import type { Session, TestServer } from '../support/testServer';
import { createCrashableSqlite, isSimulatedCrash } from './crashableSqlite';
import { OPERATIONS } from './operations';
import { createRandom } from './random';
import { createUnreliableNetwork } from './unreliableNetwork';
import { compareVersions } from './versions';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-DAY_MS, 0, DAY_MS];

/** One device with a real sync client, and the log of every version that its resident committed. */
export async function createSimulatedResident(server: TestServer, session: Session, seed: string) {
  const random = createRandom(seed);
  const sqlite = createCrashableSqlite();
  const network = createUnreliableNetwork(createRandom(`${seed}:network`));
  const device = await createTestDevice(server, session, {
    sqlite: sqlite.adapter,
    clockSkewMs: random.pickItem(CLOCK_SKEWS_MS),
  });
  const committedVersions = [];
  let operationCount = 0;

  /** Runs the operation inside one outer transaction, which shows exactly what it wrote. */
  async function runOperation(operation) {
    const label = `${seed} #${++operationCount}`;
    const file = { source: { bytes: createPdfBytes(100) }, fileName: 'receipt.pdf', mimeType: 'application/pdf' };
    const fileUrl = await device.files.storeFile(file);
    const writtenVersions = await device.database.transaction(async (stores) => {
      const recordsBefore = await sqlite.readAllRecords();
      const database = { ...device.database, ...stores, transaction: (action) => action(stores) };
      await operation({ database, random, label, fileUrl });

      const recordsAfter = [...(await sqlite.readAllRecords()).values()];
      const versions = recordsAfter.filter((record) => !isDeepStrictEqual(record, recordsBefore.get(record.id)));
      for (const version of versions) {
        const replaced = recordsBefore.get(version.id);
        assert(!replaced || compareVersions(version, replaced) > 0, `${label} does not beat the version it replaced`);
      }
      return versions;
    });
    committedVersions.push(...writtenVersions);
  }

  async function tryRandomOperation() {
    try {
      await runOperation(random.pickItem(OPERATIONS));
    } catch (error) {
      if (!isSimulatedCrash(error) && !(error instanceof RecordNotFoundError)) throw error;
    }
  }

  /** The process dies during an operation or a sync. */
  async function crashDevice() {
    sqlite.crashAfter(random.nextInteger(16));
    if (random.nextChance(50)) await tryRandomOperation();
    else await Promise.allSettled([device.sync.syncNow()]);
    await device.restart();
  }

  async function runStep() {
    const choice = random.nextInteger(100);
    if (choice < 45) await tryRandomOperation();
    else if (choice < 65) device.sync.requestSync();
    else if (choice < 80) await Promise.allSettled([device.sync.syncNow()]);
    else if (choice < 90) await crashDevice();
    else if (choice < 93) await device.restart();
    else if (choice < 97) device.setConnected(random.nextChance(60));
    else device.clock.skewMs = random.pickItem(CLOCK_SKEWS_MS);

    // The app leaves the session after a 401 and opens the same database at the next sign-in.
    if (device.sessionEvents.splice(0).length > 0) await device.restart();
    await sleep(random.nextInteger(8));
  }

  async function runSteps(stepCount: number) {
    device.interceptRequests(network.interceptRequest);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await runStep();
    device.interceptRequests(null);
    device.setConnected(true);
    await network.waitUntilDelivered();
  }

  return { device, committedVersions, runOperation, runSteps, readAllRecords: sqlite.readAllRecords };
}
