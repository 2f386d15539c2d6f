const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const fs = require('node:fs');
const path = require('node:path');
const { VIDEO_MODULE, videoModuleSource } = require('./scripts/video-script');

// Metro bundles only files, so this module is written out each time that it starts.
const videoModule = path.join(__dirname, 'build/metro/video-script.js');
fs.mkdirSync(path.dirname(videoModule), { recursive: true });
fs.writeFileSync(videoModule, videoModuleSource());

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    resolveRequest: (context, name, platform) =>
      name === VIDEO_MODULE
        ? { type: 'sourceFile', filePath: videoModule }
        : context.resolveRequest(context, name, platform),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
