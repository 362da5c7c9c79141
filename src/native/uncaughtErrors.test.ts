import { reportUncaughtErrors } from './uncaughtErrors';

const originalHandler = ErrorUtils.getGlobalHandler();
const defaultHandler = jest.fn();
const reportCrash = jest.fn();
const error = new Error('uncaught');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(defaultHandler);
  reportUncaughtErrors(reportCrash);
});

afterEach(() => {
  jest.useRealTimers();
  ErrorUtils.setGlobalHandler(originalHandler);
});

test('a non-fatal error is reported and passed on at once', () => {
  ErrorUtils.getGlobalHandler()(error, false);

  expect(reportCrash).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('a fatal error terminates the process only after the report has had time to send', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(reportCrash).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
  jest.advanceTimersByTime(500);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
