const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');
const output = path.join(root, '.cache/phone-bundles');
const PLATFORMS = ['ios', 'android'];

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(output, file), 'utf8'));

/** Compiles both release bundles to Hermes bytecode. Gives each one's size, and the files that went into it. */
function exportPhoneBundles() {
  const options = [...PLATFORMS.flatMap((name) => ['--platform', name]), '--source-maps', '--output-dir', output];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: root,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    const megabytes = fs.statSync(path.join(output, bundle)).size / 1e6;
    return { platform, megabytes, sources: readJson(`${bundle}.map`).sources };
  });
}

/** `sources` are paths from the project's root, as a source map gives them. */
function findProblems(sources) {
  // If the paths ever take another form, the check below would pass whatever they held.
  if (!sources.includes('/src/native/platform.ts')) return ['its source map does not name /src/native/platform.ts'];
  return sources.filter((source) => /^\/(dev|test)\//.test(source)).map((source) => `it holds ${source}`);
}

if (require.main === module) {
  for (const { platform, megabytes, sources } of exportPhoneBundles()) {
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode from ${sources.length} files`);
    for (const problem of findProblems(sources)) {
      console.error(`The ${platform} bundle cannot ship: ${problem}`);
      process.exitCode = 1;
    }
  }
}

module.exports = { exportPhoneBundles, findProblems };
