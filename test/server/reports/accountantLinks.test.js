import { describe, expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { brolga, fund, openHistory, person, report } from './history.js';

openHistory();

describe("an accountant's link", () => {
  const linksOf = investor => `/accounts/${investor.account_id}/report-links`;
  async function share(investor, days = 30) {
    const link = accepted(
      await investor.post(linksOf(investor), { label: 'Kim <Tax>', days, approval: investor.approval }),
    );
    return {
      ...link,
      open: (path = '', headers = {}) => brolga.anonymous.get(new URL(link.url).pathname + path, undefined, headers),
    };
  }

  it("gives one account's reports to anyone who has it, and lists each use", async () => {
    const link = await share(fund);
    expect((await link.open()).body).toContain('&lt;b&gt;Super&lt;/b&gt; Fund');
    expect((await link.open('/valuation.csv?date=2026-06-30')).body).toBe(
      await report(fund, 'valuation.csv?date=2026-06-30'),
    );
    expect(accepted(await fund.get(`/report-links/${link.id}/uses`)).items.map(use => use.description)).toEqual([
      'Valuation at 30 Jun 2026 (CSV)',
      'Opened the page',
    ]);
    expect(accepted(await fund.get(linksOf(fund))).items).toEqual([
      { ...link, url: undefined, open: undefined, use_count: 2, last_used_at: expect.any(String) },
    ]);
    expect((await link.open('/tax.pdf?year=2027&scope=all')).status).toBe(200);
    expect((await brolga.client(link.url.split('/').at(-1)).get('/accounts')).status).toBe(401);
  });

  it.each(['/valuation.pdf?date=', '/valuation.pdf?date=2099-01-01', '/year-end.zip?year=27', '/unknown.pdf', '/'])(
    'answers a browser with a page, and a program with JSON, when %s is refused',
    async path => {
      const link = await share(person);
      const [page, json] = [await link.open(path, { Accept: 'text/html' }), await link.open(path)];
      expect(page.body).toContain('<h1>These reports are not available</h1>');
      expect(json).toMatchObject({ status: page.status, body: { code: expect.any(String) } });
    },
  );

  it('needs approval, and belongs to its maker', async () => {
    const wrong = await person.post(linksOf(person), {
      label: 'Kim',
      days: 7,
      approval: { method: 'password', password: 'not the password' },
    });
    expect(wrong.body.code).toBe('approval_failed');
    const link = await share(person);
    expect([(await fund.delete(`/report-links/${link.id}`)).status, (await link.open()).status]).toEqual([404, 200]);
  });

  it('stops working when it is revoked, when it expires and when the password is reset', async () => {
    const investor = await brolga.investor();
    const links = [await share(investor), await share(investor, 1), await share(investor)];
    const statuses = async () => (await Promise.all(links.map(link => link.open()))).map(reply => reply.status);
    await investor.delete(`/report-links/${links[0].id}`);
    expect(await statuses()).toEqual([404, 200, 200]);
    await brolga.setClock('2027-07-06T03:00:00Z');
    expect(await statuses()).toEqual([404, 404, 200]);

    await brolga.anonymous.post('/auth/codes', { email: investor.email, purpose: 'reset' });
    const [code] = (await brolga.mail(investor.email))[0].text.match(/\b\d{6}\b/);
    accepted(
      await brolga.anonymous.post('/auth/reset', { email: investor.email, code, password: 'a wholly new password' }),
    );
    expect(await statuses()).toEqual([404, 404, 404]);
    expect((await links[2].open('', { Accept: 'text/html' })).body).toContain('expired or been revoked');
  });
});
