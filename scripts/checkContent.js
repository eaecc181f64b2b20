import {readContentRows} from './content/readContent';
import {validateContent} from './content/validateContent';

for (const lang of ['zh', 'en']) {
  const rows = readContentRows(lang);
  const errors = validateContent(rows);
  errors.forEach(error => console.error(error));
  console.log(`content/${lang}: ${rows.length} rows, ${errors.length} errors`);
  if (errors.length > 0) {
    process.exitCode = 1;
  }
}
