import { createAnalyticsClient } from './analyticsClient';

const SYSTEM_INFO = { osName: 'iOS', osVersion: '19.1', appVersion: '1.0.0', locale: 'ja-JP' };
const HOUR_MS = 60 * 60 * 1000;

function createEnabledClient(appKey: string | null = 'A-EU-123') {
  const fetch = jest.fn((_url: string, _request: RequestInit) => Promise.resolve());
  const client = createAnalyticsClient({ fetch, appKey, systemInfo: SYSTEM_INFO });
  client.setAnalyticsEnabled(true);
  const getEvents = () =>
    fetch.mock.calls.flatMap(
      ([, { body }]) => JSON.parse(body as string) as Record<string, unknown>[],
    );
  return { client, fetch, getEvents };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

test("an event goes to the key's region with the key in a header", () => {
  const { client, fetch } = createEnabledClient('A-US-123');

  client.trackEvent('app_opened');

  const [url, request] = fetch.mock.calls[0];
  expect(url).toBe('https://us.aptabase.com/api/v0/events');
  expect(request).toMatchObject({ method: 'POST', headers: { 'App-Key': 'A-US-123' } });
});

test('an event carries only its name, its count and system information', () => {
  const { client, getEvents } = createEnabledClient();

  client.trackEvent('exchange_sent', 3);

  expect(getEvents()).toEqual([
    {
      timestamp: '2027-01-10T00:00:00.000Z',
      sessionId: expect.stringMatching(/^1799539200\d{8}$/) as string,
      eventName: 'exchange_sent',
      systemProps: { ...SYSTEM_INFO, isDebug: false, sdkVersion: 'sticker-board-fetch@1' },
      props: { count: 3 },
    },
  ]);
});

test('a new client is disabled', () => {
  const fetch = jest.fn();

  createAnalyticsClient({ fetch, appKey: 'A-EU-1', systemInfo: SYSTEM_INFO }).trackEvent(
    'app_opened',
  );

  expect(fetch).not.toHaveBeenCalled();
});

test('nothing is sent without a key', () => {
  const { client, fetch } = createEnabledClient(null);

  client.trackEvent('app_opened');

  expect(fetch).not.toHaveBeenCalled();
});

test('a malformed key is rejected', () => {
  expect(() => createEnabledClient('A-SH-123')).toThrow('appKey must have the form');
});

test('disabling aborts requests in flight', () => {
  const { client, fetch } = createEnabledClient();
  client.trackEvent('app_opened');

  client.setAnalyticsEnabled(false);

  expect(fetch.mock.calls[0][1].signal?.aborted).toBe(true);
});

test('disabling stops events and crash reports', () => {
  const { client, fetch } = createEnabledClient();

  client.setAnalyticsEnabled(false);
  client.trackEvent('app_opened');
  client.reportCrash(new Error());

  expect(fetch).not.toHaveBeenCalled();
});

test('enabling again sends with a new signal', () => {
  const { client, fetch } = createEnabledClient();
  client.setAnalyticsEnabled(false);

  client.setAnalyticsEnabled(true);
  client.trackEvent('app_opened');

  expect(fetch.mock.calls[0][1].signal?.aborted).toBe(false);
});

test('a failed event is dropped', async () => {
  const { client, fetch, getEvents } = createEnabledClient();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  client.trackEvent('app_opened');
  await jest.runAllTimersAsync();
  client.trackEvent('board_created');

  expect(getEvents().map(({ eventName }) => eventName)).toEqual(['app_opened', 'board_created']);
});

test("a crash report has the error's type and not its message", () => {
  const { client, getEvents } = createEnabledClient();

  client.reportCrash(new RangeError('Expo Hall B'));

  expect(getEvents()[0].props).toEqual({ errorType: 'RangeError' });
});

test.each([
  [HOUR_MS, 1],
  [HOUR_MS + 1, 2],
])('two events %i ms apart belong to %i sessions', (idleMs, sessionCount) => {
  const { client, getEvents } = createEnabledClient();

  client.trackEvent('app_opened');
  jest.advanceTimersByTime(idleMs);
  client.trackEvent('app_opened');

  expect(new Set(getEvents().map(({ sessionId }) => sessionId)).size).toBe(sessionCount);
});
