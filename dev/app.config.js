const { createAppConfig } = require('../nativeConfig');

// The development entry point finds the server by itself, so it needs no address here.
module.exports = { ...createAppConfig(), platforms: ['ios', 'android', 'web'] };
