// The browser preview sends no crash reports.
export const startCrashReports = () => {};
export const reportCrash = () => {};
