const { createMetroConfig } = require('@jekpas/client/metro.base.config');

module.exports = createMetroConfig(__dirname);
