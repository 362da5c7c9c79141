import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const CREATE_CALL = 'super.onCreate(null)';

/** A restored activity receives the intent that first started its task. */
const CREATE_CALL_WITHOUT_REPLAY = `val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null
    ${CREATE_CALL}`;

/** React Native drops an intent that arrives before JavaScript runs, and reads the stored one. */
const NEW_INTENT_OVERRIDE = `
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

function addIntentHandling(source: string): string {
  if (!source.includes(CREATE_CALL)) throw new Error(`MainActivity must contain ${CREATE_CALL}`);
  return source
    .replace(/^import /m, 'import android.content.Intent\nimport ')
    .replace(CREATE_CALL, CREATE_CALL_WITHOUT_REPLAY)
    .replace(/\}\s*$/, `${NEW_INTENT_OVERRIDE}}\n`);
}

/** After Android has ended the process, `getInitialURL` returns the file or link just opened. */
const withCurrentIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(NEW_INTENT_OVERRIDE))
      mod.modResults.contents = addIntentHandling(contents);
    return mod;
  });

export default withCurrentIntent;
