import { FLOWS } from '../flows';
import { openApp } from './nativeUser';

describe.each(Object.entries(FLOWS))('%s', (group, flows) => {
  test.each(flows.map((flow) => [flow.name, flow]))(
    '%s',
    async (title, { name, run, ...start }) => {
      await run(await openApp(start), expect);
    },
  );
});
