import { DataTypes } from 'sequelize';
import { BLOB, INSTANT, INTEGER, JSONB, key, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';

export function defineOnboardingModels(db) {
  db.define('Application', 'applications', {
    id: uuidKey(),
    user_id: UUID,
    kind: TEXT,
    status: withDefault(TEXT, 'draft'),
    queue: TEXT,
    account_id: UUID,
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
  });

  db.define('Document', 'documents', {
    id: uuidKey(),
    application_id: UUID,
    user_id: UUID,
    name: TEXT,
    content_type: TEXT,
    size: INTEGER,
    created_at: INSTANT,
  });

  db.define('DocumentPart', 'document_parts', { document_id: key(UUID), start: key(INTEGER), sealed: BLOB });
}
