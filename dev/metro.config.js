const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['../src', '../assets'].map((folder) => path.resolve(__dirname, folder));

module.exports = config;
