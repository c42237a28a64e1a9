import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH_PATTERN = /^\/?(dev|test|server|scripts)\//;
/** The CommonJS entry of three 0.186 and later, which throws on a phone. */
const FORBIDDEN_TEXT = 'THREE_CJS_DEPRECATED';
const THREE_BUILD_PATTERN = /\/three\/build\/three\.(cjs|module\.js)$/;
/** The entry point that re-exports every date-fns function. ESLint cannot see a dependency's import of it. */
const DATE_FNS_INDEX_PATTERN = /\/date-fns\/index\.c?js$/;

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { path: string }[] }>;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function countAssetBytes(outputDirectory: string, platform: string): number {
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const assets = fileMetadata[platform]?.assets ?? [];
  return assets.reduce((byteCount, asset) => byteCount + statSync(join(outputDirectory, asset.path)).size, 0);
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env } },
  );
}

function listProblems(outputDirectory: string, platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundle = readFileSync(join(directory, `${bundleName}`));
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(join(directory, `${bundleName}.map`), 'utf8'));
  const assetSize = formatMegabytes(countAssetBytes(outputDirectory, platform));
  console.log(`${platform}: ${formatMegabytes(bundle.length)} from ${sources.length} modules, ${assetSize} of assets`);

  const problems = sources.filter((source) => TOOLING_PATH_PATTERN.test(source)).map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?app\/_layout\.tsx$/.test(source))) problems.push('lacks app/_layout.tsx');
  if (bundle.includes(FORBIDDEN_TEXT)) problems.push(`contains ${FORBIDDEN_TEXT}`);
  if (sources.filter((source) => THREE_BUILD_PATTERN.test(source)).length > 1)
    problems.push('contains two copies of three');
  if (sources.some((source) => DATE_FNS_INDEX_PATTERN.test(source))) problems.push('contains all of date-fns');
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'lintel-export-'));
try {
  exportBundles(outputDirectory);
  const problems = PLATFORMS.flatMap((platform) => listProblems(outputDirectory, platform));
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
