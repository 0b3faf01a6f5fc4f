-- The quote and the terms as an order was placed. Earlier orders have none.
ALTER TABLE orders ADD COLUMN at_approval jsonb;
