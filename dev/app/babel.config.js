module.exports = require('@reforco/app/babel.config');
