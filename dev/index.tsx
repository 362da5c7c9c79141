import 'expo';

import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
