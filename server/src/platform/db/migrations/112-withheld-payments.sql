-- Once a batch has been downloaded, the bank may have any payment that was then in it.
ALTER TABLE payment_batches ADD COLUMN downloaded_at timestamptz;
UPDATE payment_batches SET downloaded_at = (
  SELECT min(at) FROM operations_log WHERE action = 'download-batch' AND subject = payment_batches.id::text
);

-- Payments that were in an earlier file of their batch and are kept out of later ones.
CREATE TABLE withheld_payments (
  transfer_id uuid PRIMARY KEY REFERENCES transfers
);
