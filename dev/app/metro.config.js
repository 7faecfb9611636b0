module.exports = require('@reforco/app/metro.config');
