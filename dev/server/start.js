// Starts one Expo server for the phone's development build and for the browser preview.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.PREVIEW_MIDDLEWARE = require.resolve('./previewMiddleware');
process.argv.splice(2, 0, 'start', '--dev-client', '--offline');
require('expo/bin/cli');
