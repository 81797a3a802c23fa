const path = require('node:path');

const { buildSync } = require('esbuild');

/**
 * Returns the script that defines the global `ForemostWidgets`. It is ASCII and needs no module loader.
 *
 * @returns {string}
 */
function bundleWidgetScript(projectRoot = path.join(__dirname, '..')) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(projectRoot, 'lib/widgets/bundleEntry.ts')],
    bundle: true,
    format: 'iife',
    globalName: 'ForemostWidgets',
    target: 'ios17',
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = { bundleWidgetScript };
