import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrub';

// Untyped, and read by iOS, whose own breadcrumbs JavaScript never sees.
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false };

/** Leave `tracesSampleRate` unset: even 0 installs request tracing. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  init({
    dsn,
    // A request's breadcrumb holds its address, and so the query area.
    maxBreadcrumbs: 0,
    ...IOS_OPTIONS,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    sendDefaultPii: false,
    beforeSend: scrubEvent,
  });
}

export function reportFault(error: unknown): void {
  captureException(error);
}
