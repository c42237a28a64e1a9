// Lets a command import the SQLite migrations as text, which Babel does for the app and for Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, path) => {
  sqlModule.exports = readFileSync(path, 'utf8');
};
