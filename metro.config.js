const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const fs = require('node:fs');
const path = require('node:path');
const { pageModules } = require('./scripts/page-scripts');

// Metro bundles only files, so these modules are written out each time that it starts.
const folder = path.join(__dirname, 'build/metro');
const fileOf = name => path.join(folder, `${name.replace('virtual:', '')}.js`);
const modules = pageModules();
fs.mkdirSync(folder, { recursive: true });
modules.forEach((source, name) => fs.writeFileSync(fileOf(name), source));

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    resolveRequest: (context, name, platform) =>
      modules.has(name)
        ? { type: 'sourceFile', filePath: fileOf(name) }
        : context.resolveRequest(context, name, platform),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
