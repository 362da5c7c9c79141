import { randomInt } from 'es-toolkit';

import type { AdsAndAnalytics } from '../services/adsAndAnalytics';

const SESSION_TIMEOUT_MS = 60 * 60 * 1000;
const MAX_LOCALE_LENGTH = 10;
const SDK_VERSION = 'sticker-board-fetch@1';

interface SystemInfo {
  osName: string;
  osVersion: string;
  appVersion: string;
  /** A BCP 47 language tag. */
  locale: string;
}

interface AnalyticsClientOptions {
  fetch: (url: string, request: RequestInit) => Promise<unknown>;
  /** An Aptabase key such as `A-EU-1234567890`. If null, nothing is sent. */
  appKey: string | null;
  systemInfo: SystemInfo;
}

type AnalyticsClient = Pick<AdsAndAnalytics, 'setAnalyticsEnabled' | 'trackEvent' | 'reportCrash'>;

/** Sends each event to Aptabase in its own request. Nothing is stored, queued or retried. */
export function createAnalyticsClient({
  fetch,
  appKey,
  systemInfo,
}: AnalyticsClientOptions): AnalyticsClient {
  const endpoint = appKey === null ? null : { url: getEventsUrl(appKey), appKey };
  const getSessionId = createSessionIdProvider();
  const systemProps = {
    ...systemInfo,
    locale: systemInfo.locale.slice(0, MAX_LOCALE_LENGTH),
    isDebug: false,
    sdkVersion: SDK_VERSION,
  };
  /** Null while analytics is disabled. */
  let abortController: AbortController | null = null;

  function sendEvent(eventName: string, props: Record<string, string | number>): void {
    if (endpoint === null || abortController === null) return;
    const timestamp = new Date().toISOString();
    fetch(endpoint.url, {
      method: 'POST',
      headers: { 'App-Key': endpoint.appKey, 'Content-Type': 'application/json' },
      credentials: 'omit',
      body: JSON.stringify([
        { timestamp, sessionId: getSessionId(), eventName, systemProps, props },
      ]),
      signal: abortController.signal,
    }).catch(() => undefined);
  }

  return {
    setAnalyticsEnabled(isEnabled) {
      if (isEnabled) {
        abortController ??= new AbortController();
      } else {
        abortController?.abort();
        abortController = null;
      }
    },
    trackEvent(name, count) {
      sendEvent(name, count === undefined ? {} : { count });
    },
    reportCrash(error) {
      sendEvent('app_crashed', { errorType: error instanceof Error ? error.name : typeof error });
    },
  };
}

function getEventsUrl(appKey: string): string {
  const region = /^A-(EU|US)-\d+$/.exec(appKey)?.[1];
  if (region === undefined) {
    throw new Error(`appKey must have the form A-EU-<digits> or A-US-<digits>, got "${appKey}"`);
  }
  return `https://${region.toLowerCase()}.aptabase.com/api/v0/events`;
}

/** An Aptabase session id is epoch seconds plus eight random digits, renewed after an idle hour. */
function createSessionIdProvider(): () => string {
  let sessionId = '';
  let lastUsedAtMs = -Infinity;

  return () => {
    const nowMs = Date.now();
    if (nowMs - lastUsedAtMs > SESSION_TIMEOUT_MS) {
      const randomDigits = String(randomInt(100_000_000)).padStart(8, '0');
      sessionId = `${Math.floor(nowMs / 1000)}${randomDigits}`;
    }
    lastUsedAtMs = nowMs;
    return sessionId;
  };
}
