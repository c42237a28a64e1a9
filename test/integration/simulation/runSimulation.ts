import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import pg from 'pg';

import { buildFields } from '@/test/support/recordFactories';

import { startTestServer, type TestServer } from '../support/testServer';
import { addReminder, addRoom } from './operations';
import { createRandom } from './random';
import { backUpHome, installSlowCommits } from './serverFaults';
import { createSimulatedResident } from './simulatedResident';
import { compareVersions } from './versions';

const DEVICE_NAMES = ['a', 'b', 'c'];
const STEPS_PER_PHASE = 12;
const RESTORE_PERCENT = 25;
const SETTLING_ROUND_COUNT = 3;

const addHome = ({ database }) => database.repositories.home.upsert(database.homeId, buildFields('home'));

async function syncResidents(residents) {
  for (const { device } of residents) await device.sync.syncNow();
}

/**
 * Each record must end as the winning version among those that residents committed. So no write is lost except to a
 * later one, and a deleted record returns only through a resident's later write.
 */
function checkFinalRecords(finalRecords, committedVersions) {
  for (const version of committedVersions) {
    const finalRecord = finalRecords.get(version.id);
    assert(finalRecord && compareVersions(finalRecord, version) >= 0, `Lost write: ${JSON.stringify(version)}`);
  }
  for (const finalRecord of finalRecords.values()) {
    const wasCommitted = committedVersions.some((version) => isDeepStrictEqual(version, finalRecord));
    assert(wasCommitted, `No resident wrote ${JSON.stringify(finalRecord)}`);
  }
}

async function checkOutcome(pool: pg.Pool, homeId: string, residents) {
  const { rows } = await pool.query('select id, data::text from records where home_id = $1', [homeId]);
  const serverRecords = new Map(rows.map(({ id, data }) => [id, JSON.parse(data)]));
  for (const { device, readAllRecords } of residents) {
    assert.deepEqual(await device.database.listPendingRecordIds(), [], 'A device still has pending records');
    assert(isDeepStrictEqual(await readAllRecords(), serverRecords), 'A device differs from the server');
  }
  checkFinalRecords(
    serverRecords,
    residents.flatMap((resident) => resident.committedVersions),
  );

  const { device } = residents[0];
  for (const { fileUrl } of await device.repositories.document.list()) await device.api.get(fileUrl);
}

/** Returns the number of versions that the residents committed. */
async function simulateHome(server: TestServer, pool: pg.Pool, seed: number) {
  const session = await server.signIn();
  const { homeId } = session.user;
  const residents = await Promise.all(
    DEVICE_NAMES.map((name) => createSimulatedResident(server, session, `${seed}${name}`)),
  );
  const runPhase = () => Promise.all(residents.map((resident) => resident.runSteps(STEPS_PER_PHASE)));

  try {
    for (const operation of [addHome, addRoom, addRoom, addReminder]) await residents[0].runOperation(operation);
    await syncResidents(residents);

    await runPhase();
    const restoreHome = await backUpHome(pool, homeId);
    await runPhase();
    await Promise.all([runPhase(), createRandom(String(seed)).nextChance(RESTORE_PERCENT) && restoreHome()]);

    for (let round = 0; round < SETTLING_ROUND_COUNT; round++) await syncResidents(residents);
    await checkOutcome(pool, homeId, residents);
    return residents.flatMap((resident) => resident.committedVersions).length;
  } finally {
    await Promise.all(residents.map(({ device }) => device.close()));
  }
}

/** A seed fixes the sequence of choices. Record ids and the timing of requests vary between runs. */
export async function startSimulation() {
  const server = await startTestServer();
  const pool = new pg.Pool({ connectionString: server.databaseUrl, max: 2 });
  await installSlowCommits(pool);
  return {
    runSeed: (seed: number) => simulateHome(server, pool, seed),
    async stop() {
      await pool.end();
      await server.stop();
    },
  };
}
