import { reportingTo, type Diagnostics } from './events';

const TIMEOUT_MS = 5000;

interface Sender {
  endpoint: unknown;
  appVersion: string | undefined;
  platform: string;
}

/** Fire and forget. With no HTTPS endpoint, nothing is sent. */
export const postingDiagnostics = ({ endpoint, appVersion, platform }: Sender): Diagnostics =>
  reportingTo((code) => {
    if (typeof endpoint !== 'string' || !/^https:\/\//i.test(endpoint)) return;

    // React Native has no ready-made timeout signal.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    const forget = () => clearTimeout(timer);
    fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ appVersion, platform, code }),
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      redirect: 'error',
      signal: abort.signal,
    }).then(forget, forget);
  });
