import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { accepted } from '../apiClient.js';
import { accountForm, identityForm } from './forms.js';

export const specimen = name => new URL(`specimens/${name}`, import.meta.url);

/** A new user who applies through the API, as the app does. */
export async function createApplicant(
  { ctx, client },
  person,
  email = `applicant-${randomBytes(5).toString('hex')}@example.com`,
) {
  const password = randomBytes(12).toString('hex');
  const user = await ctx.auth.createUser({ email, password });
  await ctx.disclosures.accept(user.id, 'general');
  const tokens = await ctx.auth.startSession(user);
  const api = client(tokens.access_token);

  function upload(id, name, content = fs.readFileSync(specimen(name))) {
    const form = new FormData();
    form.set('file', new File([content], name));
    return api.post(`/applications/${id}/documents`, form);
  }

  /** Saves a finished form with `changes`, uploading the specimens that it names, and gives the application's id. */
  async function fill(kind, changes) {
    const { id } = accepted(await api.post('/applications', { kind }));
    const form = {
      people: [],
      ...(kind === 'identity' ? identityForm(person) : accountForm(kind, { ...person, email })),
      ...changes,
    };
    const uploaded = async part =>
      part.document ? { ...part, document: accepted(await upload(id, part.document)).id } : part;
    const details = { ...(await uploaded(form)), people: await Promise.all(form.people.map(uploaded)) };
    return accepted(await api.put(`/applications/${id}`, { details })).id;
  }

  const apply = async (kind, changes) => accepted(await api.post(`/applications/${await fill(kind, changes)}/submit`));
  return { ...api, ...tokens, user_id: user.id, email, password, upload, fill, apply };
}
