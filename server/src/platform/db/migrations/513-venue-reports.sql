-- Everything that a venue said of an order, repeats included. It names no person.
CREATE TABLE venue_reports (
  id bigserial,
  order_id uuid,
  report jsonb NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (order_id, id)
);

CREATE INDEX confirmations_by_number ON confirmations ((trade ->> 'order_number'));
