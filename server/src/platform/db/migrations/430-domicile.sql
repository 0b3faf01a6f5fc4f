-- The issuer's country, where research gives it. Null leaves its market's in force.
ALTER TABLE instruments ADD domicile text CHECK (domicile ~ '^[A-Z]{2}$');
