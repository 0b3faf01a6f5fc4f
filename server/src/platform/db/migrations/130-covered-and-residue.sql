-- What the house paid, in the pay currency, to keep a buy within its maximum.
ALTER TABLE orders ADD covered numeric(18, 2) NOT NULL DEFAULT 0;
ALTER TABLE fills ADD covered numeric(18, 2) NOT NULL DEFAULT 0;
ALTER TABLE confirmations ADD covered numeric(18, 2) NOT NULL DEFAULT 0;

WITH owed AS (
  SELECT fills.id, order_id, number, fills.pay_total,
    CASE WHEN (pay_currency = 'AUD') = (symbol LIKE '%.AX') THEN fills.total
      WHEN pay_currency = 'AUD' THEN fills.total / fx_rate ELSE fills.total * fx_rate END AS amount
  FROM fills JOIN orders ON orders.id = order_id
  WHERE side = 'buy' AND orders.pay_total = max_total AND NOT is_busted
), running AS (
  SELECT id, order_id, number, round(sum(amount - pay_total) OVER (PARTITION BY order_id ORDER BY number), 2) AS covered
  FROM owed
), added AS (
  SELECT id, greatest(covered, 0) - greatest(lag(covered) OVER (PARTITION BY order_id ORDER BY number), 0) AS covered
  FROM running
)
UPDATE fills SET covered = added.covered FROM added WHERE fills.id = added.id AND added.covered <> 0;

UPDATE orders SET covered = sums.covered
FROM (SELECT order_id, sum(covered) AS covered FROM fills WHERE covered <> 0 GROUP BY order_id) sums
WHERE orders.id = sums.order_id;

UPDATE confirmations SET covered = orders.covered
FROM orders WHERE orders.id = order_id AND orders.covered <> 0 AND (trade ->> 'total')::numeric = orders.total;

UPDATE confirmations SET covered = (trade ->> 'total')::numeric - (trade ->> 'pay_total')::numeric
WHERE trade -> 'currency' = trade -> 'pay_currency' AND trade -> 'total' <> trade -> 'pay_total';

-- The house's part of what the venue traded. It is negative where earlier residues added up and went to the customer.
ALTER TABLE fills
  ADD residue numeric NOT NULL DEFAULT 0,
  ALTER first_qty TYPE numeric,
  DROP CONSTRAINT fills_qty_check,
  ADD CHECK (qty >= 0 AND qty + residue > 0);
