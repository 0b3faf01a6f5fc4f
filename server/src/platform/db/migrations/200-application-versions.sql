-- Counts changes to the form, so that a device cannot save over or submit answers that it has not seen.
ALTER TABLE applications ADD version integer NOT NULL DEFAULT 0;

-- A form that is still being edited may have been changed since it was signed.
UPDATE applications
SET details = details || '{"declares_authority": false, "declares_us_tax": false, "signature": ""}'
WHERE status IN ('draft', 'more_needed', 'rejected');
