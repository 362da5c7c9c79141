import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

/**
 * Makes Play services fetch the segmentation model when the app is installed. It replaces the
 * `barcode_ui` that expo-camera declares under the same name.
 */
const MODEL_DEPENDENCY = {
  $: {
    'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
    'android:value': 'subject_segment',
    'tools:replace': 'android:value',
  },
};

/** ML Kit has no metrics opt-out, but its transport drops events whose backend is unregistered. */
const TRANSPORT_SERVICE_WITHOUT_BACKEND = {
  $: {
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'android:exported': 'false' as const,
  },
  'meta-data': [
    {
      $: {
        'android:name': 'backend:com.google.android.datatransport.cct.CctBackendFactory',
        'tools:node': 'remove',
      },
    },
  ],
};

/** Replaces the element of the same `android:name`, so that a repeated prebuild adds no duplicate. */
function upsertElement<Element extends { $: { 'android:name': string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const name = element.$['android:name'];
  return [...(elements ?? []).filter(({ $ }) => $['android:name'] !== name), element];
}

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application['meta-data'] = upsertElement(application['meta-data'], MODEL_DEPENDENCY);
    application.service = upsertElement(application.service, TRANSPORT_SERVICE_WITHOUT_BACKEND);
    return mod;
  });

const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });

/** Limits ML Kit on Android to subject segmentation, without its metrics upload. */
const withMlKit: ConfigPlugin = (config) => withoutDocumentScanner(withManifestEntries(config));

export default withMlKit;
