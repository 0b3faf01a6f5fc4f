import { DataTypes } from 'sequelize';
import { BLOB, DAY, idOf, INSTANT, INTEGER, JSONB, key, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const models = {
  Application: table('applications', {
    id: uuidKey(),
    user_id: idOf('User'),
    kind: TEXT,
    status: withDefault(TEXT, 'draft'),
    queue: TEXT,
    account_id: idOf('Account'),
    name: TEXT,
    details: JSONB,
    sealed_tfn: BLOB,
    search_words: DataTypes.TSVECTOR,
    revision: withDefault(INTEGER, 0),
    version: withDefault(INTEGER, 0),
    review_note: TEXT,
    history: withDefault(JSONB, []),
    created_at: INSTANT,
    submitted_at: INSTANT,
    decided_at: INSTANT,
    us_tax_signed_on: DAY,
    residency_changes: withDefault(JSONB, []),
  }),
  Document: table('documents', {
    id: uuidKey(),
    application_id: idOf('Application'),
    user_id: idOf('User'),
    name: TEXT,
    content_type: TEXT,
    size: INTEGER,
    created_at: INSTANT,
  }),
  DocumentPart: table('document_parts', { document_id: key(idOf('Document')), start: key(INTEGER), sealed: BLOB }),
};
