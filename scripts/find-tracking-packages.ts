const TRACKING_TERMS = [
  "adjust",
  "admob",
  "ads",
  "amplitude",
  "analytics",
  "app-metrics",
  "appcenter",
  "applovin",
  "appsflyer",
  "braze",
  "bugsnag",
  "crashlytics",
  "datadog",
  "fbsdk",
  "heap",
  "insights",
  "logrocket",
  "mixpanel",
  "newrelic",
  "observe",
  "onesignal",
  "posthog",
  "segment",
  "sentry",
  "tracking",
];

/** Matches a term only as a whole part of the name, so "ads" does not match "threads". */
const TRACKING_NAME_PATTERN = new RegExp(`(^|[@/_-])(${TRACKING_TERMS.join("|")})($|[/_-])`, "i");

export function findTrackingPackages(packageNames: string[]): string[] {
  return packageNames.filter((name) => TRACKING_NAME_PATTERN.test(name));
}
