module.exports = require("../postcss.config");
