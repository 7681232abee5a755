const path = require('node:path');
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: file,
    }),
};
