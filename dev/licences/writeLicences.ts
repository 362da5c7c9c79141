import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listCredits } from './credits';
import { PROJECT_DIRECTORY } from './licenceText';
import { listPackageNotices } from './packageNotices';

const licences = { credits: listCredits(), packages: listPackageNotices() };
const outputPath = join(PROJECT_DIRECTORY, 'assets/licences.json');
writeFileSync(outputPath, `${JSON.stringify(licences, null, 2)}\n`);
