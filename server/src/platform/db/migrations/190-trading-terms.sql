-- What a venue says about one instrument's orders. Null leaves its market's rule in force.
ALTER TABLE instruments
  ADD price_step numeric CHECK (price_step > 0),
  ADD qty_step numeric CHECK (qty_step > 0),
  ADD min_qty numeric,
  ADD min_amount numeric,
  ADD fractional boolean,
  ADD overnight boolean;
