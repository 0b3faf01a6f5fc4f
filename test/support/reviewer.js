import { accepted } from './sandbox.js';

/** A new reviewer of a test sandbox, signed in, with an investor's `get` and `post`, and `run(operation, input)`. */
export async function signedInReviewer(brolga) {
  const login = accepted(await brolga.anonymous.post('/sandbox/reviewers'));
  const client = brolga.client(login.access_token);
  return {
    ...login,
    ...client,
    run: (operation, input = {}) => client.post(`/console/operations/${operation}`, input),
  };
}

/** Opens a console page in a browser, as a new reviewer. */
export async function openConsole(page, brolga, path = '/') {
  const reviewer = await signedInReviewer(brolga);
  const { hostname } = new URL(brolga.url);
  await page
    .context()
    .addCookies([{ name: 'brolga_console', value: reviewer.access_token, domain: hostname, path: '/v1/console' }]);
  await page.goto(`${brolga.url}/console${path}`);
  return reviewer;
}
