// Sets this process's time zone. Jest gives tests a copy of `process`, on which TZ does nothing.
import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing block in `zone`. */
export function inZone(zone) {
  const { env } = runInThisContext('process');
  const before = env.TZ;
  beforeEach(() => void (env.TZ = zone));
  afterEach(() => void (before === undefined ? delete env.TZ : (env.TZ = before)));
}
