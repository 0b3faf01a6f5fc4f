/** Signs a page's browser in without the form. The page is left on the server's origin, outside the app. */
export async function signInAs(page, url, { email, password }) {
  await page.goto(`${url}/healthz`);
  await page.evaluate(
    async fields => {
      const headers = { 'Content-Type': 'application/json' };
      const response = await fetch('/v1/auth/sign-in', { method: 'POST', headers, body: JSON.stringify(fields) });
      if (!response.ok) throw new Error(await response.text());
      localStorage.setItem('brolga.signIn', fields.email);
    },
    { email, password, use_cookie: true, device: { name: 'Chrome, Linux', platform: 'web' } },
  );
}
