const { transformSync } = require("esbuild");

/** Babel takes half a minute over pdf.js. */
module.exports = {
  process: (source) => transformSync(source, { format: "cjs", logLevel: "error" }),
};
