import { checkedParcels, givenParcels, units, withUnknownRest } from '@brolga/core/moves/parcels';
import { z } from 'zod';
import { useMoneyForm } from '../cash';

const schema = z.object({ qty: units, parcels: givenParcels });

const asFields = ({ acquired_on: date, qty, cost_aud: cost }) => ({
  acquired_on: date ?? '',
  qty,
  cost_aud: cost ?? '',
});
const isDescribed = parcel => parcel.acquired_on !== null;
export const parcelFields = parcels => parcels.filter(isDescribed).map(asFields);
const completed = ({ qty, parcels }) => ({ qty, parcels: withUnknownRest(parcels, qty) });

/** A form of a holding's `qty` and `parcels`, all bought by the date `ownedBy`. Units that no parcel lists have an unknown cost. */
export const useHoldingForm = ({ holding: { symbol, qty = '', parcels = [] }, ownedBy, check, send }) =>
  useMoneyForm({
    initialValues: { qty, parcels: parcelFields(parcels) },
    schema,
    numbers: values =>
      Object.fromEntries([
        ['qty'],
        ...values.parcels.flatMap((parcel, index) => [[`parcels.${index}.qty`], [`parcels.${index}.cost_aud`, 'AUD']]),
      ]),
    prepare: values => ({
      ...values,
      parcels: values.parcels.map(parcel => ({ ...parcel, acquired_on: parcel.acquired_on || null })),
    }),
    check(holding) {
      check?.(holding);
      checkedParcels({ symbol, ...completed(holding) }, ownedBy);
    },
    send: async (holding, id) => send(completed(holding), id),
  });
