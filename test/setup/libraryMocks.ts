import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The preset's `measure` never calls back.
jest
  .requireActual<{ default: { measure: jest.Mock } }>(
    '@react-native/jest-preset/jest/MockNativeMethods',
  )
  .default.measure.mockImplementation((onMeasured: (...frame: number[]) => void) =>
    onMeasured(0, 0, 100, 100, 0, 0),
  );

// On the phone, gesture-handler's native module installs this function.
Object.assign(globalThis, { _setGestureStateSync: () => undefined });

// Cutouts and renders run on the CPU here, and take seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
configureGlobal({ seed: 1 });

// The rendered app saves and renders in the background, outside any `act` call, as on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
