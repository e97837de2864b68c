const { readFileSync } = require("node:fs");

// The Node equivalent of babel-plugin-inline-import, for scripts that tsx runs.
require.extensions[".sql"] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, "utf8");
};
