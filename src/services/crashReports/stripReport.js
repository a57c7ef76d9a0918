// Where a report gives no address, Bugsnag records the sender's. This is its mark for "don't".
const NOT_COLLECTED = '[REDACTED]';

// A stack begins with the message, and the SDK reads some lines of that as frames.
const isCodeFrame = ({lineNumber, columnNumber}, message) =>
  Number.isInteger(lineNumber) &&
  Number.isInteger(columnNumber) &&
  !message.includes(`:${lineNumber}:${columnNumber}`);

// The rest of the path names the page's host, or the app's folder on this one phone.
const fileName = (path = '') => path.split(/[?#]/)[0].split('/').pop();

const stripError = ({errorClass, errorMessage, type, stacktrace}, thrown) => ({
  // The SDK takes the name of any thrown object for its class, and lists have names.
  errorClass: thrown instanceof Error ? errorClass : 'Error',
  type,
  stacktrace: stacktrace
    .filter(frame => isCodeFrame(frame, errorMessage))
    .map(({file, method, lineNumber, columnNumber}) => ({
      file: fileName(file),
      method,
      lineNumber,
      columnNumber,
    })),
});

/** Makes a Bugsnag event serialise to these fields alone, whatever else the SDK gathered. */
export const stripReport = event => {
  const exceptions = [stripError(event.errors[0], event.originalError)];
  const {version, releaseStage, type} = event.app;
  const serialise = event.toJSON.bind(event);
  event.toJSON = () => {
    const {payloadVersion, severity, severityReason, unhandled} = serialise();
    return {
      payloadVersion,
      severity,
      severityReason,
      unhandled,
      exceptions,
      app: {version, releaseStage, type},
      user: {id: NOT_COLLECTED},
      request: {clientIp: NOT_COLLECTED},
    };
  };
};
