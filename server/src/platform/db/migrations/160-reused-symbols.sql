-- Before this date the symbol belonged to another instrument.
ALTER TABLE instruments ADD COLUMN reused_on date;
