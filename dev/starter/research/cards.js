import { asxReport, etfDatabase, fundsDataset, issuerFile, prospectus, sectors } from './sources.js';

/** Research cards of the most popular funds. */
export const CARDS = {
  VOO: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '767718000000',
      return_1y_pct: '17.12',
      yield_pct: '1.14',
      holdings_count: 506,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '24.24',
        Financials: '14.2',
        'Health Care': '13.1',
        'Consumer Discretionary': '12.01',
        'Communication Services': '11.14',
      }),
    }),
  },
  SPY: {
    ...etfDatabase({
      expense_ratio_pct: '0.09',
      net_assets: '666832000000',
      return_1y_pct: '17.05',
      yield_pct: '1.1',
      holdings_count: 504,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '24.22',
        Financials: '14.23',
        'Health Care': '13.09',
        'Consumer Discretionary': '12',
        'Communication Services': '11.14',
      }),
    }),
  },
  QQQ: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.18' }),
    ...etfDatabase({
      net_assets: '383170000000',
      return_1y_pct: '22.41',
      yield_pct: '0.48',
      holdings_count: 102,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '45.46',
        'Communication Services': '19.55',
        'Consumer Discretionary': '17.27',
        'Health Care': '7.04',
        'Consumer Staples': '4.68',
      }),
    }),
  },
  VTI: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '544771000000',
      return_1y_pct: '17.02',
      yield_pct: '1.13',
      holdings_count: 3480,
      asset_class: 'shares',
    }),
    ...issuerFile('2025-09-30', {
      sectors: sectors({
        'Information Technology': '32.3',
        Financials: '13.32',
        'Consumer Discretionary': '10.44',
        Industrials: '9.71',
        'Health Care': '9.66',
      }),
    }),
  },
  IVV: {
    ...etfDatabase({
      expense_ratio_pct: '0.03',
      net_assets: '685945000000',
      return_1y_pct: '17.09',
      yield_pct: '1.5',
      holdings_count: 504,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '24.23',
        Financials: '14.21',
        'Health Care': '13.09',
        'Consumer Discretionary': '12.01',
        'Communication Services': '11.14',
      }),
    }),
  },
  SCHD: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.06' }),
    ...etfDatabase({
      net_assets: '70981000000',
      return_1y_pct: '1.2',
      yield_pct: '3.8',
      holdings_count: 101,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        Financials: '21.69',
        Industrials: '18.05',
        'Information Technology': '16.26',
        'Consumer Staples': '14.04',
        'Health Care': '12.64',
      }),
    }),
  },
  VT: {
    ...prospectus('2025-10-31', { expense_ratio_pct: '0.06' }),
    ...etfDatabase({
      net_assets: '54490500000',
      return_1y_pct: '16.27',
      yield_pct: '1.71',
      holdings_count: 9927,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '19.63',
        Financials: '15.36',
        'Consumer Discretionary': '12.32',
        'Health Care': '11.58',
        Industrials: '10.7',
      }),
    }),
  },
  VXUS: {
    ...prospectus('2025-10-31', { expense_ratio_pct: '0.05' }),
    ...etfDatabase({
      net_assets: '105885000000',
      return_1y_pct: '14.91',
      yield_pct: '2.81',
      holdings_count: 8554,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        Financials: '17.64',
        'Information Technology': '13.07',
        Industrials: '12.94',
        'Consumer Discretionary': '12.64',
        'Health Care': '9.19',
      }),
    }),
  },
  BND: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '138842000000',
      return_1y_pct: '2.71',
      yield_pct: '3.77',
      holdings_count: 17686,
      asset_class: 'bonds',
    }),
  },
  GLD: etfDatabase({
    expense_ratio_pct: '0.4',
    net_assets: '120528000000',
    return_1y_pct: '40.39',
    yield_pct: '0',
    holdings_count: 1,
    asset_class: 'commodities',
  }),
  VUG: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '194360000000',
      return_1y_pct: '24.38',
      yield_pct: '0.42',
      holdings_count: 167,
      asset_class: 'shares',
    }),
  },
  VEA: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '176297000000',
      return_1y_pct: '15.08',
      yield_pct: '2.83',
      holdings_count: 3876,
      asset_class: 'shares',
    }),
  },
  VWO: {
    ...prospectus('2026-01-31', { expense_ratio_pct: '0.06' }),
    ...etfDatabase({
      net_assets: '101840000000',
      return_1y_pct: '14.67',
      yield_pct: '2.86',
      holdings_count: 4909,
      asset_class: 'shares',
    }),
  },
  QQQM: {
    ...prospectus('2025-12-31', { expense_ratio_pct: '0.15' }),
    ...etfDatabase({
      net_assets: '62849700000',
      return_1y_pct: '22.51',
      yield_pct: '0.51',
      holdings_count: 103,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Information Technology': '45.46',
        'Communication Services': '19.55',
        'Consumer Discretionary': '17.26',
        'Health Care': '7.04',
        'Consumer Staples': '4.68',
      }),
    }),
  },
  AGG: {
    ...prospectus('2026-02-28', { expense_ratio_pct: '0.03' }),
    ...etfDatabase({
      net_assets: '131741000000',
      return_1y_pct: '2.77',
      yield_pct: '3.81',
      holdings_count: 12871,
      asset_class: 'bonds',
    }),
  },
  VGT: etfDatabase({
    expense_ratio_pct: '0.09',
    net_assets: '107511000000',
    return_1y_pct: '25.94',
    yield_pct: '0.42',
    holdings_count: 318,
    asset_class: 'shares',
  }),
  VIG: {
    ...prospectus('2026-01-31', { expense_ratio_pct: '0.04' }),
    ...etfDatabase({
      net_assets: '97765200000',
      return_1y_pct: '10.67',
      yield_pct: '1.63',
      holdings_count: 339,
      asset_class: 'shares',
    }),
  },
  VYM: {
    ...prospectus('2026-01-31', { expense_ratio_pct: '0.04' }),
    ...etfDatabase({
      net_assets: '65705300000',
      return_1y_pct: '13.5',
      yield_pct: '2.5',
      holdings_count: 581,
      asset_class: 'shares',
    }),
  },
  IWM: {
    ...etfDatabase({
      expense_ratio_pct: '0.19',
      net_assets: '71259900000',
      return_1y_pct: '11.47',
      yield_pct: '1.31',
      holdings_count: 1973,
      asset_class: 'shares',
    }),
    ...fundsDataset({
      sectors: sectors({
        'Health Care': '21.12',
        Industrials: '14.38',
        'Information Technology': '13.92',
        Financials: '13.57',
        'Consumer Discretionary': '11.13',
      }),
    }),
  },
  SMH: {
    ...prospectus('2026-01-31', { expense_ratio_pct: '0.35' }),
    ...etfDatabase({
      net_assets: '30585400000',
      return_1y_pct: '27.96',
      yield_pct: '0.33',
      holdings_count: 26,
      asset_class: 'shares',
    }),
    ...fundsDataset({ sectors: sectors({ 'Information Technology': '100' }) }),
  },
  'VAS.AX': asxReport({
    expense_ratio_pct: '0.07',
    net_assets: '20749666253',
    return_1y_pct: '14.85',
    benchmark: 'S&P/ASX 300 Index',
  }),
  'VGS.AX': asxReport({
    expense_ratio_pct: '0.18',
    net_assets: '11661561178',
    return_1y_pct: '16.98',
    benchmark: 'MSCI World Ex Australia AUD Index',
  }),
  'IVV.AX': asxReport({
    expense_ratio_pct: '0.04',
    net_assets: '11113524941',
    return_1y_pct: '15.19',
    benchmark: 'S&P 500 Index',
  }),
  'NDQ.AX': {
    ...asxReport({
      expense_ratio_pct: '0.48',
      net_assets: '6572676773',
      return_1y_pct: '15.51',
      benchmark: 'NASDAQ 100 Stock Index',
    }),
    ...issuerFile(null, {
      sectors: sectors({
        'Information Technology': '50.59',
        'Communication Services': '15.87',
        'Consumer Discretionary': '12.45',
        'Consumer Staples': '6.38',
        'Health Care': '6.26',
      }),
      holdings_count: 101,
    }),
  },
  'A200.AX': {
    ...asxReport({
      expense_ratio_pct: '0.04',
      net_assets: '7631576203',
      return_1y_pct: '14.77',
      benchmark: 'Solactive Australia 200 Index',
    }),
    ...issuerFile(null, {
      sectors: sectors({
        Financials: '30.93',
        Materials: '21.87',
        'Health Care': '9.66',
        'Consumer Discretionary': '6.82',
        'Real Estate': '6.79',
      }),
      holdings_count: 199,
    }),
  },
  'VDHG.AX': asxReport({
    expense_ratio_pct: '0.27',
    net_assets: '3044861215',
    return_1y_pct: '14.51',
    benchmark: 'High Growth Composite Index - ETF',
  }),
  'DHHF.AX': asxReport({
    expense_ratio_pct: '0.19',
    net_assets: '760840497',
    return_1y_pct: '15.51',
    benchmark: 'Benchmark Unaware',
  }),
  'BGBL.AX': {
    ...asxReport({
      expense_ratio_pct: '0.08',
      net_assets: '2264804254',
      return_1y_pct: '17.24',
      benchmark: 'Solactive GBS Developed Markets ex Australia Large & Mid Cap Index',
    }),
    ...issuerFile(null, {
      sectors: sectors({
        'Information Technology': '25.37',
        Financials: '14.68',
        'Health Care': '11.92',
        Industrials: '10.77',
        'Consumer Discretionary': '10.32',
      }),
      holdings_count: 1241,
    }),
  },
  'VHY.AX': asxReport({
    expense_ratio_pct: '0.25',
    net_assets: '5073142044',
    return_1y_pct: '14.88',
    benchmark: 'FTSE ASFA Australia High Dividend Yield Index',
  }),
  'E200.AX': {
    ...asxReport({
      expense_ratio_pct: '0.05',
      net_assets: '59070686',
      return_1y_pct: '14.97',
      benchmark: 'S&P/ASX 200 Index',
    }),
    ...issuerFile(null, {
      sectors: sectors({
        Financials: '29.4',
        Materials: '24.17',
        'Health Care': '10.06',
        'Real Estate': '7.44',
        'Consumer Discretionary': '6.83',
      }),
      holdings_count: 93,
    }),
  },
};
