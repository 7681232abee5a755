const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const injected = path.join(__dirname, '../src/injected');
const bundled = path.join(injected, 'bundled');

/**
 * Turns each `src/injected/<name>/main.ts` into `bundled/<name>.ts`, which exports the string `<name>Script`.
 * Hermes bytecode keeps no source text, so a page's script cannot come from `fn.toString()`.
 */
function bundleInjected() {
  fs.mkdirSync(bundled, { recursive: true });
  for (const name of fs.readdirSync(injected)) {
    const entry = path.join(injected, name, 'main.ts');
    if (!fs.existsSync(entry)) continue;
    const { outputFiles } = buildSync({
      entryPoints: [entry],
      bundle: true,
      minify: true,
      format: 'iife',
      target: ['chrome91', 'safari16'],
      legalComments: 'none',
      write: false,
    });
    const source = `export const ${name}Script: string = ${JSON.stringify(outputFiles[0].text)};\n`;
    const target = path.join(bundled, `${name}.ts`);
    // Rewriting an unchanged file would make a running Metro reload the app.
    if (!fs.existsSync(target) || fs.readFileSync(target, 'utf8') !== source) fs.writeFileSync(target, source);
  }
}

if (require.main === module) bundleInjected();

module.exports = { bundleInjected };
