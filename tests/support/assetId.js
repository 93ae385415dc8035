// Metro turns a bundled file into a numeric id.
module.exports = 1;
