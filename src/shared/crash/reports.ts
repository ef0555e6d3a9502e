import { scrubEvent } from './scrub';

type Sentry = typeof import('@sentry/react-native');

// Untyped, and read by iOS, whose own breadcrumbs JavaScript never sees.
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false };

/** The bundler folds this condition, so a build with no DSN has no Sentry. */
function loadSentry(): Sentry | null {
  return process.env.EXPO_PUBLIC_SENTRY_DSN
    ? require('@sentry/react-native')
    : null;
}

/** Leave `tracesSampleRate` unset: even 0 installs request tracing. */
export function startCrashReports(): void {
  loadSentry()?.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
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
  loadSentry()?.captureException(error);
}
