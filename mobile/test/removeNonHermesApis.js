// Deletes the built-ins that Node has and Hermes lacks, so that a call to one fails here, in a dependency too.
const missingApis = require('./missingHermesApis');

for (const { object, property } of missingApis) delete globalThis[object][property];
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;
