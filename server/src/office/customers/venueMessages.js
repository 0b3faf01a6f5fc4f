import { readTime, SOH, TAGS, Type } from '#platform/fix';

// Only the order's own terms. A link's settings can add any other field, such as a key or an account number.
const SENT_FIELDS = [
  'ClOrdID',
  'OrigClOrdID',
  'OrderID',
  'Symbol',
  'Side',
  'OrderQty',
  'CashOrderQty',
  'OrdType',
  'Price',
  'TimeInForce',
  'ExpireTime',
];

const shown = (names, valueOf) => Object.fromEntries(names.filter(valueOf).map(name => [name, String(valueOf(name))]));

function describeSent({ type, body, seq, staged_at }) {
  const fields = body.split(SOH);
  const valueOf = name => fields.find(field => field.startsWith(`${TAGS[name]}=`))?.replace(/^\d+=/, '');
  return {
    direction: seq ? 'sent' : 'unsent',
    stored_at: staged_at,
    at: readTime(valueOf('TransactTime')) ?? staged_at,
    kind: Object.keys(Type).find(name => Type[name] === type),
    fields: shown(SENT_FIELDS, valueOf),
  };
}

const describeReceived = ({ report, received_at }) => ({
  direction: report.is_from_statement ? 'statement' : 'received',
  stored_at: received_at,
  at: report.at,
  kind: report.kind,
  fields: shown(Object.keys(report.fields), name => report.fields[name]),
});

/** What Brolga and the venue said to each other about an order, in the order of saying and with the times that they gave. */
export async function readVenueMessages({ models }, orderId) {
  const ofOrder = { where: { order_id: orderId }, order: ['id'], raw: true };
  return [
    ...(await models.FixMessage.findAll(ofOrder)).map(describeSent),
    ...(await models.VenueReport.findAll(ofOrder)).map(describeReceived),
  ].sort((a, b) => a.stored_at - b.stored_at);
}
