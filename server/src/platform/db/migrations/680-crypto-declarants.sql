-- The name, at the time, of the admin who declared. Where it is missing, the account's owner did.
ALTER TABLE crypto_declarations ADD declarant text;
