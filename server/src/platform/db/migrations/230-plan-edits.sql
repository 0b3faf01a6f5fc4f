-- The caller's id for a plan's latest edit, by which it learns whether an unanswered one was saved.
ALTER TABLE plans ADD COLUMN edit_id uuid;
