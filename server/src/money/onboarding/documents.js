import { fileTypeFromBuffer } from 'file-type';
import { Op } from 'sequelize';
import { DOCUMENT_TYPES, documentIdsOf, MAX_DOCUMENT_BYTES } from '#core/onboarding/kinds';
import { found, Refusal } from '#core/refusal';
import { seal, unseal } from '#platform/runtime';

// Small parts keep one large scan from holding the database, and with it everyone's orders.
const PART_BYTES = 512 * 1024;
const MOST_DOCUMENTS = 60;
// Time enough for the form that names a new upload to have been saved.
const UNUSED_AFTER_MS = 10 * 60_000;
const PDF_HEADER_WITHIN = 1024;
const END_MARKS = { 'image/jpeg': Buffer.from([0xff, 0xd9]), 'image/png': 'IEND', 'application/pdf': '%%EOF' };

export const placeOfPart = ({ document_id: id, start }) => `document ${id} ${start}`;

const unreadable = message => new Refusal('unreadable_file', message);

async function typeOf(bytes) {
  const { mime, ext } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (DOCUMENT_TYPES.includes(mime)) return mime;
  // Some scanners and web servers put a few blank bytes first, and PDF readers accept that.
  if (!mime && /^\s*%PDF-/.test(bytes.toString('utf8', 0, PDF_HEADER_WITHIN))) return 'application/pdf';
  throw unreadable(
    ext
      ? `That file is ${ext.toUpperCase()}. Save it as a JPEG, PNG or PDF and try again.`
      : 'That file is not a JPEG, PNG or PDF.',
  );
}

/** Judges a file by its content, never by its name or declared type. */
async function recognise(bytes) {
  if (bytes.length === 0) throw unreadable('That file is empty.');
  if (bytes.length > MAX_DOCUMENT_BYTES) throw new Refusal('too_large', 'That is too large. The limit is 20 MB.');
  const type = await typeOf(bytes);
  if (bytes.lastIndexOf(END_MARKS[type]) < 0) throw unreadable('That file is incomplete. Save it again and retry.');
  return type;
}

export async function removeUnusedDocuments({ db }, application, before = new Date()) {
  const used = documentIdsOf(application.details);
  const where = { application_id: application.id, created_at: { [Op.lte]: before } };
  for (const document of await db.models.Document.findAll({ where })) {
    if (!used.includes(document.id)) await document.destroy();
  }
}

export async function storeDocument(ctx, application, file) {
  await removeUnusedDocuments(ctx, application, new Date(Date.now() - UNUSED_AFTER_MS));
  if ((await ctx.db.models.Document.count({ where: { application_id: application.id } })) >= MOST_DOCUMENTS) {
    throw new Refusal('rate_limited', 'Too many uploads. Try again in 10 minutes.');
  }
  return sealDocument(ctx, { application_id: application.id, user_id: application.user_id }, file);
}

/** `owner` has a `user_id`, and the `application_id` or `account_id` that the document belongs to. */
export async function sealDocument({ db, settings }, owner, file) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const type = await recognise(bytes);
  // Nobody learns the id until every part is stored, so a half-stored document is only ever an unused one.
  const document = await db.models.Document.create({
    ...owner,
    name: [...file.name.replace(/\p{C}/gu, '')].slice(-100).join(''),
    content_type: type,
    size: bytes.length,
    created_at: new Date(),
  });
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const part = { document_id: document.id, start };
    const sealed = seal(settings, placeOfPart(part), bytes.subarray(start, start + PART_BYTES));
    await db.models.DocumentPart.create({ ...part, sealed }, { returning: false });
  }
  return document;
}

export async function readDocument({ db, settings }, { id, size }) {
  const parts = [];
  for (let start = 0; start < size; start += parts.at(-1).length) {
    const part = found(await db.models.DocumentPart.findOne({ where: { document_id: id, start } }), 'Document');
    parts.push(unseal(settings, placeOfPart(part), part.sealed));
  }
  return Buffer.concat(parts);
}

export async function documentReply(ctx, document) {
  const type = document.content_type;
  return new Response(await readDocument(ctx, document), {
    headers: { 'Content-Type': type, 'Content-Disposition': `inline; filename="document.${type.split('/')[1]}"` },
  });
}
