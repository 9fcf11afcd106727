module.exports = require('@jekpas/client/babel.config');
