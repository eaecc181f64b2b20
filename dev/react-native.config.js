module.exports = require('../react-native.config');
