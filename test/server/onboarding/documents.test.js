import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { MAX_DOCUMENT_BYTES } from '#core/onboarding/kinds';
import { createApplicant, specimen } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, openBackOffice, reviewer } from '../bank/backOffice.js';
import { logOf, newApplicant, read } from './reviewDesk.js';

openBackOffice();

describe('documents and tax file numbers', () => {
  const png = fs.readFileSync(specimen('siobhan-id.png'));
  const pdf = fs.readFileSync(specimen('deed.pdf'));
  const padded = size => Buffer.concat([png, randomBytes(size - png.length)]);

  test('files are recognised by content, and a refusal says what is wrong', async () => {
    const mai = await newApplicant();
    const id = await mai.fill('identity');
    const answer = async (name, content) => (await mai.upload(id, name, content)).body;
    const heic = Buffer.from('00000018667479706865696300000000686569636d696631', 'hex');

    expect((await answer('scan.txt', png)).content_type).toBe('image/png');
    expect((await answer('deed', Buffer.concat([Buffer.from('\r\n'), pdf]))).content_type).toBe('application/pdf');
    expect((await answer('id.png', '<html>%PDF-1.4 %%EOF')).message).toBe('That file is not a JPEG, PNG or PDF.');
    expect((await answer('id.jpg', heic)).message).toMatch(/HEIC\. Save it as a JPEG/);
    expect((await answer('id.jpg', '')).message).toBe('That file is empty.');
    expect((await answer('deed.pdf', pdf.subarray(0, 5000))).message).toMatch(/incomplete/);
    for (const excess of [1, 1024 ** 2]) {
      expect(await answer('id.png', padded(MAX_DOCUMENT_BYTES + excess))).toEqual({
        code: 'too_large',
        message: 'That is too large. The limit is 20 MB.',
      });
    }

    accepted(await mai.post(`/applications/${id}/submit`));
    expect((await read(mai, `/applications/${id}`)).documents).toMatchObject([{ name: 'mai-id.jpg' }]);
  });

  test('a file of exactly 20 MB comes back byte for byte', async () => {
    const mai = await newApplicant();
    const content = padded(MAX_DOCUMENT_BYTES);
    const { id } = accepted(await mai.upload(await mai.fill('identity'), 'large.png', content));
    expect(content.equals(await read(mai, `/documents/${id}`))).toBe(true);
  });

  test('they are stored encrypted, and only their owner and a logged reviewer read them', async () => {
    const siobhan = await createApplicant(brolga, PEOPLE.siobhan);
    const { id } = await siobhan.apply('identity');
    const { details } = await read(siobhan, `/applications/${id}`);
    const tfn = '123456782';
    expect(details.tfn).toBe('');
    const { db } = brolga.ctx;
    const stored = await db.one('SELECT applications::text AS row, sealed_tfn FROM applications WHERE id = $1', [id]);
    expect(`${stored.row} ${stored.sealed_tfn}`).not.toContain(tfn);
    const { sealed } = await db.one('SELECT sealed FROM document_parts WHERE document_id = $1', [details.document]);
    expect(sealed.includes('IHDR')).toBe(false);

    const stranger = await newApplicant();
    expect((await stranger.get(`/documents/${details.document}`)).status).toBe(404);
    expect((await stranger.get(`/applications/${id}`)).status).toBe(404);
    const borrowed = await stranger.fill('identity');
    accepted(await stranger.put(`/applications/${borrowed}`, { details: { ...details, tfn } }));
    expect((await stranger.post(`/applications/${borrowed}/submit`)).body.code).toBe('document_missing');

    expect(JSON.stringify(await read(reviewer, `/console/cases/${id}`))).not.toContain(tfn);
    expect(await read(reviewer, `/console/cases/${id}/tfn`)).toEqual({ tfn });
    expect(png.equals(await read(reviewer, `/console/documents/${details.document}`))).toBe(true);
    expect(await logOf(siobhan)).toMatchObject([
      { actor: reviewer.email, action: 'view-document', detail: { document_id: details.document } },
      { actor: reviewer.email, action: 'view-tfn' },
    ]);
    await expect(db.query('DELETE FROM operations_log')).rejects.toThrow(/append-only/);
  });
});
