import { currencyOfMarket, marketOf } from '@brolga/core/instruments/symbols';
import { optionsOf } from '../../parts/fields';

const currencyOf = ({ symbol }) => currencyOfMarket(marketOf(symbol.trim().toUpperCase()));

/** What each operation asks for, after the symbol. */
export function formsOf(t) {
  const optional = (name, type, hint = name) => ({ name, type, optional: true, hint: t(`hints.${hint}`) });
  const percentage = name => ({ ...optional(name, 'number'), unit: () => '%' });
  const price = hint => ({ ...optional('price', 'number', hint), unit: currencyOf });
  const date = optional('date', 'date');
  const flag = name => ({ name, type: 'checkbox' });
  const payment = [
    { name: 'amount', type: 'number', unit: currencyOf, hint: t('hints.amount') },
    { name: 'ex_date', type: 'date' },
    optional('pay_date', 'date'),
  ];
  const giving = [
    { name: 'new_symbol', label: t('actions.received'), hint: t('hints.received') },
    { name: 'to', type: 'number', whole: true, label: t('actions.unitsReceived') },
    { name: 'from', type: 'number', whole: true, value: '1' },
  ];
  const value = hint => ({ ...price(hint), label: t('actions.value') });
  return {
    dividend: [
      ...payment,
      percentage('franked_pct'),
      {
        name: 'company_tax_pct',
        type: 'select',
        value: '30',
        options: optionsOf(['30', '25']),
        when: values => Boolean(values.franked_pct),
      },
      percentage('withholding_pct'),
      flag('special'),
      flag('confirm'),
    ],
    'capital-return': [...payment, flag('confirm')],
    split: [
      { name: 'to', type: 'number', whole: true },
      { name: 'from', type: 'number', whole: true, value: '1' },
      date,
      price('fractions'),
    ],
    'change-symbol': [{ name: 'new_symbol' }, date],
    takeover: [
      ...giving,
      { ...optional('cash', 'number', 'amount'), unit: currencyOf },
      value('value'),
      date,
      flag('no_rollover'),
    ],
    demerge: [...giving, { ...percentage('cost_pct'), optional: false }, value('value'), date],
    delist: [date, price('payout')],
    'declare-worthless': [date],
    'chain-split': [...giving, date, flag('abandoned')],
    airdrop: [...giving, date, { ...value('coinValue'), when: values => !values.initial }, flag('initial')],
  };
}
