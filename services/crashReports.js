// Crash reports through Bugsnag. A report says where the code failed, never what it was holding.
import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

const CODE_FILE = /\.(jsx?|hbc|bundle|jsbundle)\b/;
let isStarted = false;

function keepOnlyCode(event) {
  for (const error of event.errors) {
    // A line of the message, such as "at school 15:30" from a note, can be parsed as a frame.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => CODE_FILE.test(file) && !error.errorMessage.includes(file),
    );
    error.errorClass = /^\w*Error$/.test(error.errorClass) ? error.errorClass : 'Error';
    error.errorMessage = '';
  }
  Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
  event.setUser();
  event.device.id = undefined;
}

export function startCrashReports(apiKey) {
  if (!apiKey) return;
  // Bugsnag watches the network through NetInfo, which would otherwise ping a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError: keepOnlyCode,
    });
    isStarted = true;
  } catch {
    // Starting reads the keychain, which can throw. The app matters more than its reports.
  }
}

/** Reports an error that the app caught, such as a screen that crashed. */
export function reportCrash(error) {
  if (isStarted) Bugsnag.notify(error);
}
