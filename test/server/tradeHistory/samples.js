// Other firms' headings and quirks, with invented values.

export const COMMSEC_HEADER =
  'Code,Company,Date,Type,Quantity,Unit Price ($),Trade Value ($),Brokerage+GST ($),GST ($),Contract Note,Total Value ($)';

export const SAMPLES = {
  CommSec: `Transaction summary
Account: 1234567

${COMMSEC_HEADER}
BHP,BHP GROUP,02/03/2021,Buy,100,40.00,"4,000.00",19.95,1.81,101,"4,019.95"
BHP,BHP GROUP,05/04/2021,Buy,50,42.00,"2,100.00",19.95,1.81,102,"2,119.95"
BHP,BHP GROUP,07/05/2021,Sell,-120,45.00,"-5,400.00",19.95,1.81,103,"-5,380.05"
,,,,,Total,700.00,59.85,5.43,,759.85
"This summary is not tax advice, and may be incomplete."`,

  Stake: `DATE (US),SETTLEMENT DATE (US),REFERENCE,SYMBOL,SIDE,UNITS,EFFECTIVE PRICE (USD),BROKERAGE FEE (USD),TAF FEE (USD),SEC FEE (USD),VALUE (USD),FX RATE,LOCAL CURRENCY VALUE
2021-08-23,2021-08-25,A1,AAPL,B,2.5,100,3,0,0,-253,1.3,-328.9
2021-08-24,2021-08-26,A2,AAPL,B,1,0,0,0,0,0,1.3,0
2021-09-20,2021-09-22,A3,AAPL,S,0.5,120,3,0.01,0.01,56.98,1.3,74.07
2022-01-10,2022-01-12,A4,AAPL,B,1,100,3,0,0,-100,1.4,-140`,

  Selfwealth: `Trade Date,Settlement Date,Action,Reference,Code,Name,Units,Average Price,Consideration,Brokerage,Total
2021-03-02 00:00:00,2021-03-04,Buy,11,IVV,ISHARES,10,500.00,5000.00,9.50,5009.50
2021-06-02,2021-06-04,Sell,12,IVV,ISHARES,4,550.00,2200.00,9.50,2190.50`,

  CMC: `Account Number,Account Name,AsxCode,Confirmation Number,Order Type,As at Date,Trade Date,Settlement Date,Avg Price,Exch Rate,Price,Quantity,Brokerage,GST,Stampduty,Application Fee,OtherCharge,Fee,Discount,Consideration,Reverse Confirmation Number
1,A HOLDER,VAS,501,Buy,,02/03/2021,04/03/2021,80.0000 AUD,1,80.0000 AUD,10,10.00,1.00,0,0,0,0,0,811.00,0
1,A HOLDER,VAS,502,Buy,,03/03/2021,05/03/2021,81.0000 AUD,1,81.0000 AUD,20,10.00,1.00,0,0,0,0,0,1631.00,
1,A HOLDER,VAS,503,Sell,,03/03/2021,05/03/2021,81.0000 AUD,1,81.0000 AUD,20,10.00,1.00,0,0,0,0,0,1631.00,502`,

  Sharesight: `All trades report
Since inception
Code,Market Code,Name,Date,Type,Qty,Price,Instrument Currency,Cost Base Per Share (aud),Brokerage,Brokerage Currency,Exch. Rate,Value
IVV,NYSE,iShares,2021-08-23,Buy,4,400,USD,,10,AUD,0.8,2010
VAS,ASX,Vanguard,2019-07-01,Opening Balance,10,85,AUD,70,0,AUD,1,850
VAS,ASX,Vanguard,2020-07-01,Split,10,,AUD,,0,AUD,1,0
VAS,ASX,Vanguard,2021-07-01,Sell,-5,45,AUD,,10,AUD,1,-215
Total,,,,,,,,,,,,2645`,

  'Interactive Brokers': `Statement,Header,Field Name,Field Value
${'Open Positions,Data,Summary,Stocks,USD,AAPL,6\n'.repeat(120)}Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Exchange,Quantity,T. Price,Proceeds,Comm/Fee,Basis,Realized P/L,Code
Trades,Data,Order,Stocks,AUD,BHP,"2021-08-23, 20:30:00",-,"1,000",40,-40000,-6,40006,0,O
Trades,Data,Order,Stocks,USD,AAPL,"2021-08-23, 09:33:11",-,10,100,-1000,-1,1001,0,O
Trades,Data,Order,Stocks,USD,AAPL,"2021-09-01, 10:00:00",-,-4,120,480,-1,-400.4,78.6,C
Trades,Data,Trade,Stocks,USD,AAPL,"2021-09-01, 10:00:00",ISLAND,-4,120,480,-1,-400.4,78.6,C
Trades,Data,ClosedLot,Stocks,USD,AAPL,2021-08-23,,4,100.1,,,400.4,78.6,ST
Trades,SubTotal,,Stocks,USD,AAPL,,,6,,-520,-2,600.6,78.6,
Dividends,Header,Currency,Date,Description,Amount
Dividends,Data,USD,2021-11-11,AAPL dividend,1.32`,

  CoinSpot: `Transaction Date,Type,Market,Amount,Rate inc. fee,Rate ex. fee,Fee,Fee AUD (inc GST),GST AUD,Total AUD,Total (inc GST)
9/11/2021 1:05 PM,Buy,ETH/BTC,1,0.05,0.0495,0.0005 BTC,40,3.64,4000,0.05 BTC
9/11/2021 5:58,Buy,BTC/AUD,0.2,80000,79200,160 AUD,160,14.55,16000,16000 AUD`,

  Swyftx: `Transaction report
Crypto Transactions
Date,Time,Event,Asset,Amount,Currency,Value,Rate,AUD Value Fee,AUD Value,Fee Amount,Fee Asset,GST,ExGST,Deposited To,Withdrawn To,Withdrawal Fee,Reference,Transaction ID,UUID
02-03-2021,10:00:00,buy,ETH,2,AUD,4000,2000,24,4000,0.012,ETH,,,,,,,,u1
03-03-2021,10:00:00,buy,ETH,0.994,AUD,2000,2000,12,2000,0.006,ETH,,,,,,,,u2
04-03-2021,10:00:00,reward,ETH,0.01,AUD,21,2100,0,21,0,,,,,,,,,u3
30-06-2021,23:59:59,open position,ETH,2.992,AUD,8976,3000,,8976,,,,,,,,,,
Fiat Transactions
Date,Time,Event,Asset,Amount,Currency,Value,Rate,AUD Value Fee,AUD Value,Fee Amount,Fee Asset,GST,ExGST,Deposited To,Withdrawn To,Withdrawal Fee,Reference,Transaction ID,UUID
01-03-2021,09:00:00,deposit,AUD,6000,,,,,6000,,,,,,,,,,u0
Closing Statement
Date,Asset,Balance,Value
30-06-2021,ETH,2.992,8976`,

  Coinbase: `ID,Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Subtotal,Total (inclusive of fees and/or spread),Fees and/or Spread,Notes
c3,2025-03-01 01:00:00 UTC,Send,BTC,-0.01,AUD,"$150,000.00",-$1500.00,-$1500.00,$0.00,Sent 0.01 BTC
c2,2025-02-01 01:00:00 UTC,Convert,BTC,-0.04,AUD,"$150,000.00",$5940.00,$6000.00,$60.00,Converted 0.04 BTC to 1.2 ETH
c1,2025-01-17 16:57:02 UTC,Buy,BTC,0.1,AUD,"$160,000.00",$16000.00,$16200.00,$200.00,Bought 0.1 BTC for 16200 AUD`,
};
