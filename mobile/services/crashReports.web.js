// Crashlytics has no web version, so errors go to the browser's own reporting.
export const identifyForCrashes = () => {};

export const reportCrash = error => window.reportError(error);
