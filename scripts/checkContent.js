import {readContentRows} from './content/readContent';
import {validateContent} from './content/validateContent';

for (const lang of ['zh', 'en']) {
  const rows = readContentRows(lang);
  const faults = validateContent(rows);
  faults.forEach(fault => console.error(fault));
  console.log(`content/${lang}: ${rows.length} rows, ${faults.length} faults`);
  if (faults.length > 0) {
    process.exitCode = 1;
  }
}
