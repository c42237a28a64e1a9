import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const readOutput = (command: string, ...commandArguments: string[]) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** Debian keeps `initdb` and `pg_ctl` outside PATH. */
export function runPostgresTool(name: string, toolArguments: string[], options = {}) {
  return promisify(execFile)(join(readOutput('pg_config', '--bindir'), name), toolArguments, options);
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return undefined;
  return { uid: Number(readOutput('id', '-u', 'postgres')), gid: Number(readOutput('id', '-g', 'postgres')) };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A temporary cluster on a free loopback port, which a test may crash. */
export async function createPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-postgres-'));
  const owner = getClusterOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const runTool = (name: string, toolArguments: string[]) =>
    runPostgresTool(name, ['--pgdata', 'data', ...toolArguments], { cwd: directory, ...owner });

  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () => runTool('pg_ctl', ['start', '--wait', '--log', 'postgres.log', '-o', serverOptions]);
  /** An immediate shutdown writes no checkpoint, so the next start runs crash recovery. */
  const crash = () => runTool('pg_ctl', ['stop', '--mode', 'immediate']);

  await runTool('initdb', ['--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-sync']);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
