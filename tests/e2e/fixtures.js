import {test as base, expect} from '@playwright/test';

// Every browser test fails on a request to another origin, a policy violation or an uncaught error.
export const test = base.extend({
  faults: [
    async ({context, baseURL}, run) => {
      const faults = [];
      context.on('request', request => {
        if (new URL(request.url()).origin !== baseURL) faults.push(`Request: ${request.url()}`);
      });
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('weberror', error => faults.push(`Uncaught: ${error.error().message}`));
      await run(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
