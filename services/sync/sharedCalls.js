// A slow call into iCloud goes on after we stop waiting, and a second one would only queue behind it.

// Past this, a call is taken never to answer.
const LONGEST_CALL_MS = 120_000;

/** Gives `call`, except that one made with the same first argument and still in flight is reused. */
export function sharedWhileInFlight(call) {
  const inFlight = new Map();
  return (key, ...rest) => {
    if (!(Date.now() < inFlight.get(key)?.until)) {
      const flight = { until: Date.now() + LONGEST_CALL_MS };
      flight.answer = call(key, ...rest).finally(
        () => inFlight.get(key) === flight && inFlight.delete(key),
      );
      inFlight.set(key, flight);
    }
    return inFlight.get(key).answer;
  };
}
