import 'expo';

import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

import type * as Preview from './startPreview';

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle
  (require('./startPreview') as typeof Preview).startPreview(),
);
