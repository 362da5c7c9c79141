import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { clear as clearFiles } from 'idb-keyval';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { formatAppLink } from '../src/domain/appLink';
import { seedCollection, type CollectionSeed } from '../test/seedCollection';
import { enableLargeText } from './largeText';
import { INITIAL_STATE, previewState, type PreviewState } from './previewState';
import { SAMPLE_COLLECTION } from './sampleCollection';
import { BrowserFileStore, fetchBytes } from './services/BrowserFileStore';
import { createBrowserServices } from './services/createBrowserServices';
import { DATABASE_NAME } from './services/openBrowserDatabase';

/** Work for the next page load, done before the app mounts. */
export interface LaunchRequest {
  shouldReset?: boolean;
  seed?: CollectionSeed;
  state?: Partial<PreviewState>;
}

const LAUNCH_REQUEST_KEY = 'launchRequest';

const services = createBrowserServices();

const preview = {
  services,
  getState: previewState.getState,
  updateState: (changes: Partial<PreviewState>) => previewState.setState(changes),
  loadSampleCollection: () => relaunchApp({ shouldReset: true, seed: SAMPLE_COLLECTION }),
  resetApp: () => relaunchApp({ shouldReset: true }),
  pressBackButton: () => services.backButton.pressButton(),
  tapWidget,
};

declare global {
  interface Window {
    /** Used by the controls beside the phone frame and by the browser tests. */
    preview: typeof preview;
  }
}

function tapWidget(): void {
  const { widget } = previewState.getState();
  services.links.deliverUrl(formatAppLink(widget?.kind === 'board' ? widget : { kind: 'widget' }));
}

function relaunchApp(request: LaunchRequest): void {
  sessionStorage.setItem(LAUNCH_REQUEST_KEY, JSON.stringify(request));
  location.reload();
}

async function runLaunchRequest(): Promise<void> {
  const request = JSON.parse(sessionStorage.getItem(LAUNCH_REQUEST_KEY) ?? '{}') as LaunchRequest;
  sessionStorage.removeItem(LAUNCH_REQUEST_KEY);
  if (request.shouldReset) {
    previewState.setState(INITIAL_STATE);
    await Promise.all([deleteDatabaseAsync(DATABASE_NAME), clearFiles()]);
  }
  const { seed } = request;
  if (seed) {
    await services.files.batchWrites((files) =>
      seedCollection({ ...services, files }, seed, (path) => fetchBytes(`/${path}`)),
    );
    previewState.setState({ isSubscribed: seed.isPro ?? false });
  }
  previewState.setState(request.state ?? {});
}

/** On a phone, pressing a button leaves the focus in the input that has it. */
function keepInputFocused(event: MouseEvent): void {
  const isTyping = document.activeElement?.matches('input, textarea');
  if (isTyping && (event.target as Element).closest('[role=button]')) event.preventDefault();
}

export async function startPreview(): Promise<void> {
  // The sheet library calls this React Native function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  document.addEventListener('mousedown', keepInputFocused);
  await BrowserFileStore.startFileWorker();
  await runLaunchRequest();
  if (previewState.getState().isTextLarge) enableLargeText();
  window.preview = preview;
  registerRootComponent(() => <App services={services} />);
}
