import { describe, expect, it } from 'vitest';
import { readHoldings } from '../../../server/src/office/reconciliations/worker/readHoldings.js';
import { readTrades } from '../../../server/src/office/reconciliations/worker/readTrades.js';

const holdings = async (text, options) =>
  Object.fromEntries(await readHoldings(Buffer.from(text), { market: 'US', ...options }));

async function trades(text, options) {
  const day = { date: '2027-03-02', from: new Date('2027-03-02T01:00Z'), until: new Date('2027-03-03T01:00Z') };
  const { orders } = await readTrades(Buffer.from(text), { market: 'US', basis: 'trade', ...day, ...options });
  return [...orders].flatMap(([id, lines]) =>
    lines.map(({ side, qty, symbol, price }) => [id, side, qty, symbol, price].join(' ')),
  );
}

describe('a statement of holdings', () => {
  it.each([
    ['US', ['brk b', 'BRK/B', 'BRK-B', 'NYSE:BRK.B', 'BRK.B US'], 'BRK.B'],
    ['US', ['AAPL US', 'AAPL.US'], 'AAPL'],
    ['US', ['USD'], 'USD'],
    [
      'US',
      ['AAPL  270319C00202500', 'AAPL 19MAR27 202.5 C', 'AAPL 03/19/2027 202.50 Call', '-AAPL270319C202.5'],
      'AAPL270319C00202500',
    ],
    ['ASX', ['a200', 'A200.AX', 'ASX:A200', 'A200.ASX', 'A200 AU'], 'A200.AX'],
    ['CRYPTO', ['btc', 'BTC/USD', 'XBT'], 'BTC-USD'],
  ])('in the %s market reads %j as %s', async (market, written, symbol) => {
    const text = `Ticker,Units\n${written.map(ticker => `${ticker},1\n`).join('')}`;
    expect(await holdings(text, { market, names: [['XBT', 'BTC-USD']] })).toEqual({ [symbol]: String(written.length) });
  });

  it('leaves out titles, cash, tax lots, totals and notes', async () => {
    const text = `Open positions\n\nAssetClass,Symbol,LevelOfDetail,Side,Position\nSTK,AAPL,SUMMARY,Long,"1,200"\nSTK,AAPL,LOT,Long,200
CASH,AUD.USD,SUMMARY,Long,5\nSTK,FB,SUMMARY,Short,3\nTotal,,,,1197\nEnd of statement\n`;
    expect(await holdings(text, { renames: [{ symbol: 'FB', became: 'META' }] })).toEqual({ AAPL: '1200', META: '-3' });
  });

  it('takes the quantity of the basis that was asked for', async () => {
    const text = 'Symbol,Trade Date Qty,Settled Qty\nAAPL,10,4\n';
    expect([await holdings(text), await holdings(text, { basis: 'settlement' })]).toEqual([
      { AAPL: '10' },
      { AAPL: '4' },
    ]);
  });

  it.each([
    ['AAPL', 'Line 2: quantity "" is not a number'],
    ['AAPL,1,200', 'more values than headings'],
    ['Apple Computer Inc,3', 'is not a ticker'],
  ])('refuses %s', (line, cause) => expect(holdings(`symbol,quantity\n${line}\n`)).rejects.toThrow(cause));
});

describe('a statement of trades', () => {
  it("keeps the day's executions, less those that were cancelled", async () => {
    const text = `TradeDate,OrderReference,Symbol,Buy/Sell,Quantity,TradePrice,LevelOfDetail
20270301,A,AAPL,BUY,1,199,EXECUTION\n20270302,B,AAPL,SELL,-5,200.5,ORDER\n20270302,B,AAPL,SELL,-2,200,EXECUTION
20270302,B,AAPL,SELL (Ca.),3,201,EXECUTION\n20270302,B,AAPL,SELL,-3,201,EXECUTION\n`;
    expect(await trades(text)).toEqual(['b sell 2 AAPL 200']);
  });

  it("goes by the basis that was asked for, and by the file's own order of day and month", async () => {
    const text = 'Date,Settlement Date,Order No,Code,B/S,Units,Price\n02/03/2027,04/03/2027,A,BHP,B,5,$40.10\n';
    const asx = { market: 'ASX', basis: 'settlement' };
    expect(await trades(text, { ...asx, date: '2027-03-04' })).toEqual(['a buy 5 BHP.AX 40.1']);
    expect(await trades(text, asx)).toEqual([]);
    expect(await trades(text)).toEqual(['a buy 5 BHP 40.1']);
    expect(await trades(`${text}02/26/2027,03/01/2027,B,BHP,B,1,40\n`)).toEqual([]);
  });

  it('dates a time by its instant, and takes a sale from its sign', async () => {
    const text =
      'order_id,symbol,qty,price,transaction_time\nA,VOO,-1,500,2027-03-03T00:30:00Z\nB,VOO,1,500,2027-03-03T01:30:00Z\n';
    expect(await trades(text)).toEqual(['a sell 1 VOO 500']);
  });

  it('keeps what a cancelled order traded, and drops a busted execution', async () => {
    expect(
      await trades('order_id,symbol,side,filled_qty,price,status\nA,VOO,buy,2,5,canceled\nB,VOO,buy,0,,canceled\n'),
    ).toEqual(['a buy 2 VOO 5']);
    expect(
      await trades('order_id,exec_id,symbol,side,qty,price,status\nA,1,VOO,buy,2,5,done\nA,1,VOO,buy,2,5,busted\n'),
    ).toEqual([]);
  });

  it.each([
    ['order_id,symbol,quantity,price\nA,VOO,1,5', 'no column named "Side"'],
    ['order_id,symbol,side,quantity,price\nA,VOO,short,1,5', 'is neither buy nor sell'],
    ['symbol,side,quantity,price\nVOO,buy,1,5', 'Order ID'],
  ])('refuses %j', (text, cause) => expect(trades(text)).rejects.toThrow(cause));
});
