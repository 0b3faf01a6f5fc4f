import { table } from './sources.js';

/** What was published about the starter US funds. */
export const US_FIGURES = [
  ...table('ETF Database', '2025-09-28')`
symbol|expense_ratio_pct|net_assets|yield_pct|return_1y_pct|return_3y_pct|return_5y_pct|holdings_count|inception|distributions|issuer|asset_class|category
VOO||767718000000|1.14|17.12|23.39|16.73|506|2010-09-07|Quarterly|Vanguard|shares|Large Cap Growth Equities
SPY|0.09|666832000000|1.1|17.05|23.29|16.65|504|1993-01-22|Quarterly|State Street|shares|Large Cap Growth Equities
QQQ||383170000000|0.48|22.41|30.15|17.74|102|1999-03-10|Quarterly|Invesco|shares|Large Cap Growth Equities
VTI||544771000000|1.13|17.02|22.74|15.99|3480|2001-05-24|Quarterly|Vanguard|shares|Large Cap Growth Equities
IVV|0.03|685945000000|1.5|17.09|23.39|16.72|504|2000-05-15|Quarterly|BlackRock, Inc.|shares|Large Cap Growth Equities
SCHD||70981000000|3.8|1.2|10.01|12.24|101|2011-10-20|Quarterly|The Charles Schwab Corp.|shares|Large Cap Blend Equities
VT||54490500000|1.71|16.27|21.63|13.79|9927|2008-06-24|Quarterly|Vanguard|shares|Large Cap Growth Equities
VXUS||105885000000|2.81|14.91|19.6|10.49|8554|2011-01-26|Quarterly|Vanguard|shares|Foreign Large Cap Equities
BND||138842000000|3.77|2.71|4.53|-0.51|17686|2007-04-03|Monthly|Vanguard|bonds|Total Bond Market
GLD|0.4|120528000000|0|40.39|31.35|14.66|1|2004-11-18||State Street|commodities|Precious Metals
VUG||194360000000|0.42|24.38|29.99|17.08|167|2004-01-26|Quarterly|Vanguard|shares|Large Cap Growth Equities
VEA||176297000000|2.83|15.08|20.84|11.37|3876|2007-07-20|Quarterly|Vanguard|shares|Foreign Large Cap Equities
VWO||101840000000|2.86|14.67|16.11|8.05|4909|2005-03-04|Quarterly|Vanguard|shares|Emerging Markets Equities
QQQM||62849700000|0.51|22.51|30.23||103|2020-10-13|Quarterly|Invesco|shares|Large Cap Growth Equities
AGG||131741000000|3.81|2.77|4.54|-0.49|12871|2003-09-22|Monthly|BlackRock, Inc.|bonds|Total Bond Market
VGT|0.09|107511000000|0.42|25.94|33.24|20.24|318|2004-01-26|Quarterly|Vanguard|shares|Technology Equities
VIG||97765200000|1.63|10.67|17.76|13.21|339|2006-04-21|Quarterly|Vanguard|shares|Large Cap Growth Equities
VYM||65705300000|2.5|13.5|16.33|15.45|581|2006-11-10|Quarterly|Vanguard|shares|Large Cap Blend Equities
IWM|0.19|71259900000|1.31|11.47|14.66|11.87|1973|2000-05-22|Quarterly|BlackRock, Inc.|shares|Small Cap Blend Equities
TLT||47863200000|4.35|-5.36|-1.98|-9.03|44|2002-07-22|Monthly|BlackRock, Inc.|bonds|Government Bonds
SMH||30585400000|0.33|27.96|50.65|31.52|26|2000-05-05|Annually|VanEck|shares|Technology Equities
JEPI|0.35|41225300000|8.39|4.3|11.88|10.75|110|2020-05-20|Monthly|JP Morgan|shares|Large Cap Blend Equities
JEPQ|0.35|30482000000|10.62|16.64|23.25||91|2022-05-03|Monthly|JP Morgan|shares|Large Cap Blend Equities
IBIT|0.12|87224700000|0|68.13|||1|2024-01-05|Annually|BlackRock, Inc.|currency|Currency
ARKK|0.75|7220100000|0|75.8|30.35|-1.11|48|2014-10-31|Annually|ARK Invest LLC|shares|All Cap Equities
DIA|0.16|39324500000|1.46|11.36|18.12|13.22|31|1998-01-14|Monthly|State Street|shares|Large Cap Growth Equities
XLK||88861800000|0.54|23.5|32.11|20.56|70|1998-12-16|Quarterly|State Street|shares|Technology Equities
SGOV||57945000000|4.35|4.46|4.85|3.03|21|2020-05-26|Monthly|BlackRock, Inc.|bonds|Government Bonds
VTV||148313000000|2.07|9.45|16.38|15.29|325|2004-01-26|Quarterly|Vanguard|shares|Large Cap Value Equities
IEFA|0.07|153574000000|3|13.62|20.92|11.03|2619|2012-10-18|Semi-Annually|BlackRock, Inc.|shares|Foreign Large Cap Equities
IEMG|0.09|109828000000|2.87|15.49|17|7.85|2638|2012-10-18|Semi-Annually|BlackRock, Inc.|shares|Emerging Markets Equities
IJH|0.05|99277300000|1.64|6.51|15.1|14.06|402|2000-05-22|Quarterly|BlackRock, Inc.|shares|Mid Cap Growth Equities
IJR|0.06|85460600000|2.37|4.44|12.09|13.33|604|2000-05-22|Quarterly|BlackRock, Inc.|shares|Small Cap Blend Equities
IWF|0.18|121165000000|0.47|24.25|29.78|17.73|393|2000-05-22|Quarterly|BlackRock, Inc.|shares|Large Cap Growth Equities
IWD|0.18|63683500000|2.24|9.61|15.63|13.96|872|2000-05-22|Quarterly|BlackRock, Inc.|shares|Large Cap Blend Equities
ITOT|0.03|77327800000|1.44|17.08|22.79|15.99|2469|2004-01-20|Quarterly|BlackRock, Inc.|shares|Large Cap Growth Equities
EFA|0.32|66605600000|2.78|13.13|21.02|11.21|697|2001-08-14|Semi-Annually|BlackRock, Inc.|shares|Foreign Large Cap Equities
EEM|0.72|20215400000|2.24|15.88|16.44|6.56|1181|2003-04-07|Semi-Annually|BlackRock, Inc.|shares|Emerging Markets Equities
ACWI|0.32|22681700000|1.48|16.5|21.93|13.76|2237|2008-03-26|Semi-Annually|BlackRock, Inc.|shares|Large Cap Growth Equities
RSP|0.2|73975400000|1.59|7.55|14.67|13.8|505|2003-04-24|Quarterly|Invesco|shares|Large Cap Blend Equities
SCHG||50296800000|0.37|21.91|30.75|18.14|195|2009-12-11|Quarterly|The Charles Schwab Corp.|shares|Large Cap Growth Equities
SCHX||60516800000|1.11|17.46|23.36|16.28|753|2009-11-03|Quarterly|The Charles Schwab Corp.|shares|Large Cap Growth Equities
SCHF||51245800000|2.45|14.34|20.78|11.35|1480|2009-11-03|Semi-Annually|The Charles Schwab Corp.|shares|Foreign Large Cap Equities
VO||88969900000|1.46|12.84|16.76|12.7|300|2004-01-26|Quarterly|Vanguard|shares|Mid Cap Growth Equities
VB||68297400000|1.3|9.17|15.39|12.64|1334|2004-01-26|Quarterly|Vanguard|shares|Small Cap Blend Equities
VNQ||34028400000|3.87|-1.96|7.34|7.27|154|2004-09-23|Quarterly|Vanguard|property|Real Estate
BNDX||70142000000|4.34|2.65|4.7|-0.12|6580|2013-06-04|Monthly|Vanguard|bonds|Total Bond Market
BIL|0.14|42215100000|4.32|4.38|4.72|2.89|18|2007-05-25|Monthly|State Street|bonds|Government Bonds
SHY||23993000000|3.9|3.68|4.17|1.4|105|2002-07-22|Monthly|BlackRock, Inc.|bonds|Government Bonds
IEF||38587200000|3.74|1.97|3.19|-2.3|15|2002-07-22|Monthly|BlackRock, Inc.|bonds|Government Bonds
TIP||13959000000|2.83|3.68|3.84|1.21|49|2003-12-04|Monthly|BlackRock, Inc.|bonds|Inflation-Protected Bonds
LQD||31971200000|4.35|3.06|6.44|-0.21|2967|2002-07-22|Monthly|BlackRock, Inc.|bonds|Corporate Bonds
HYG||18217200000|5.69|7.18|10.28|4.98|1319|2007-04-04|Monthly|BlackRock, Inc.|bonds|High Yield Bonds
EMB||14817600000|5.36|7.98|10.76|1.85|644|2007-12-17|Monthly|BlackRock, Inc.|bonds|Emerging Markets Bonds
VCIT|0.03|55980200000|4.5|5.08|7.39|1.03|2129|2009-11-19|Monthly|Vanguard|bonds|Corporate Bonds
MUB||39440300000|3.12|1.17|3.87|0.73|5880|2007-09-07|Monthly|BlackRock, Inc.|bonds|National Munis
IAU|0.25|57905400000|0|40.57|31.56|14.84|1|2005-01-21|Annually|BlackRock, Inc.|commodities|Precious Metals
SLV|0.5|21705400000|0|43.06|34.1|14.47|1|2006-04-21|Monthly|BlackRock, Inc.|commodities|Precious Metals
GDX||21134300000|0.54|81.44|51.54|15.76|47|2006-05-16|Annually|VanEck|shares|Materials
USO|0.6|929056000|0|11.61|5.65|22.13|1|2006-04-10||Marygold|commodities|Oil & Gas
XLF||53096200000|1.36|21.39|22.21|20.15|77|1998-12-16|Quarterly|State Street|shares|Financials Equities
XLV||33422000000|1.8|-9.92|5.08|7.33|61|1998-12-16|Quarterly|State Street|shares|Health & Biotech Equities
XLE||26952800000|3.13|11.23|13.11|29.91|24|1998-12-16|Quarterly|State Street|shares|Energy Equities
XLY||24452800000|0.77|20.55|18.89|11.63|52|1998-12-16|Quarterly|State Street|shares|Consumer Discretionary Equities
XLP||15851700000|2.71|-3.4|6.77|7.12|39|1998-12-16|Quarterly|State Street|shares|Consumer Staples Equities
XLI||23495000000|1.4|15.06|23.59|16.6|81|1998-12-16|Quarterly|State Street|shares|Industrials Equities
XLU||20957900000|2.66|12.22|9.9|11.5|33|1998-12-16|Quarterly|State Street|shares|Utilities Equities
XLB||5401800000|1.93|-6.67|11.29|9.45|28|1998-12-16|Quarterly|State Street|shares|Materials
XLC||26798700000|1.02|33.6|35.42|16.19|26|2018-06-18|Quarterly|State Street|shares|Large Cap Growth Equities
XLRE||7779110000|3.32|-2.07|7.45|7.45|33|2015-10-07|Quarterly|State Street|property|Real Estate
SOXX|0.34|14519900000|0.82|14.52|35.45|23.27|32|2001-07-10|Quarterly|BlackRock, Inc.|shares|Technology Equities
IBB|0.44|5822830000|0.33|-2.09|7.25|1.36|245|2001-02-05|Quarterly|BlackRock, Inc.|shares|Health & Biotech Equities
XBI|0.35|5738240000|0.04|-0.2|8.59|-2.37|130|2006-01-31|Quarterly|State Street|shares|Health & Biotech Equities
ITA|0.38|11361200000|0.89|40.47|30.95|22.14|41|2006-05-01|Quarterly|BlackRock, Inc.|shares|Industrials Equities
CIBR||11002300000|0.23|27.88|25.71|17.48|34|2015-07-06|Quarterly|First Trust|shares|Technology Equities
BOTZ||2968800000|0.23|8.25|24.14|5.32|53|2016-09-12|Semi-Annually|Mirae Asset Global Investments Co., Ltd.|shares|Global Equities
ICLN|0.39|1641210000|1.67|5.64|-7.43|-0.73|103|2008-06-24|Semi-Annually|BlackRock, Inc.|shares|Alternative Energy Equities
URA||5238270000|1.53|70.61|40|38.6|50|2010-11-04|Semi-Annually|Mirae Asset Global Investments Co., Ltd.|shares|Commodity Producers Equities
LIT||1254360000|0.48|36.02|-6.03|8.9|40|2010-07-22|Semi-Annually|Mirae Asset Global Investments Co., Ltd.|shares|Commodity Producers Equities
QUAL|0.15|52590100000|1.21|8.61|23.16|15.07|127|2013-07-18|Quarterly|BlackRock, Inc.|shares|Large Cap Growth Equities
MTUM|0.15|19222600000|1.1|26.58|25.47|13.33|127|2013-04-16|Quarterly|BlackRock, Inc.|shares|Large Cap Growth Equities
USMV|0.15|23342500000|1.94|5.55|13.59|10.26|172|2011-10-18|Quarterly|BlackRock, Inc.|shares|Volatility Hedged Equity
DGRO|0.08|34217100000|2.63|11.25|16.58|14.21|398|2014-06-10|Quarterly|BlackRock, Inc.|shares|Large Cap Blend Equities
AVUV||18849900000|1.66|8.15|16.9|21.21|776|2019-09-24|Quarterly|American Century Investments|shares|Small Cap Value Equities
MOAT||12626000000|1.29|3.18|18.76|14.17|54|2012-04-25|Annually|VanEck|shares|All Cap Equities
QYLD||8164860000|13.11|6.6|15.29|7.92|103|2013-12-12|Monthly|Mirae Asset Global Investments Co., Ltd.|shares|Large Cap Growth Equities
EWJ|0.5|15584600000|2.06|12.83|19.27|8.37|180|1996-03-12|Semi-Annually|BlackRock, Inc.|shares|Japan Equities
INDA|0.62|9278390000|0.76|-11.11|8.24|11.19|162|2012-02-02|Semi-Annually|BlackRock, Inc.|shares|Asia Pacific Equities
FXI|0.74|6938150000|2.38|30.04|18.12|2.19|51|2004-10-05|Semi-Annually|BlackRock, Inc.|shares|China Equities
KWEB|0.7|9614660000|2.5|30.1|20.12|-6.89|29|2013-07-31|Annually|CICC|shares|China Equities
EWA|0.5|1506340000|3.05|2.08|14.21|10.31|49|1996-03-12|Semi-Annually|BlackRock, Inc.|shares|Asia Pacific Equities
VGK||27200100000|2.95|13.73|23.16|12.37|1238|2005-03-04|Quarterly|Vanguard|shares|Europe Equities
ETHA|0.25|15933800000|0|51.47|||1|2024-06-24||BlackRock, Inc.|currency|Currency
TQQQ|0.82|27092500000|0.78|39.73|70.52|28.11|112|2010-02-09|Quarterly|Proshare Advisors LLC|shares|Leveraged Equities
SQQQ|0.95|3257110000|11.57|-54.47|-58.36|-49.86|9|2010-02-09|Quarterly|Proshare Advisors LLC|shares|Inverse Equities
SOXL|0.75|12184800000|0.65|-13.4|51.51|17.81|31|2010-03-11|Quarterly|Rafferty Asset Management|shares|Leveraged Equities
UPRO|0.89|4694500000|0.81|29.12|53.45|33.67|512|2009-06-25|Quarterly|Proshare Advisors LLC|shares|Leveraged Equities
SH|0.89|1013030000|4.96|-10.52|-12.81|-11.7|5|2006-06-19|Quarterly|Proshare Advisors LLC|shares|Inverse Equities`,
  ...table('ASX Investment Products report, for its listing as VTS', '2025-06-30')`
symbol|benchmark
VTI|CRSP US Total Market Index`,
  ...table('SEC prospectus filing')`
symbol|expense_ratio_pct|as_of
VOO|0.03|2025-12-31
QQQ|0.18|2025-12-31
VTI|0.03|2025-12-31
SCHD|0.06|2025-12-31
VT|0.06|2025-10-31
VXUS|0.05|2025-10-31
BND|0.03|2025-12-31
VUG|0.03|2025-12-31
VEA|0.03|2025-12-31
VWO|0.06|2026-01-31
QQQM|0.15|2025-12-31
AGG|0.03|2026-02-28
VIG|0.04|2026-01-31
VYM|0.04|2026-01-31
TLT|0.15|2026-02-28
SMH|0.35|2026-01-31
XLK|0.08|2025-09-30
SGOV|0.09|2026-02-28
VTV|0.03|2025-12-31
SCHG|0.04|2025-12-31
SCHX|0.03|2025-12-31
SCHF|0.03|2025-12-31
VO|0.03|2025-12-31
VB|0.03|2025-12-31
VNQ|0.13|2026-01-31
BNDX|0.07|2025-10-31
SHY|0.15|2026-02-28
IEF|0.15|2026-02-28
TIP|0.18|2025-10-31
LQD|0.14|2026-02-28
HYG|0.49|2026-02-28
EMB|0.39|2025-10-31
MUB|0.05|2026-02-28
GDX|0.51|2026-04-30
XLF|0.08|2025-09-30
XLV|0.08|2025-09-30
XLE|0.08|2025-09-30
XLY|0.08|2025-09-30
XLP|0.08|2025-09-30
XLI|0.08|2025-09-30
XLU|0.08|2025-09-30
XLB|0.08|2025-09-30
XLC|0.08|2025-09-30
XLRE|0.08|2025-09-30
CIBR|0.58|2025-09-30
BOTZ|0.68|2026-03-31
URA|0.69|2026-02-28
LIT|0.75|2026-02-28
AVUV|0.25|2025-12-31
MOAT|0.46|2026-01-31
QYLD|0.6|2026-02-28
VGK|0.06|2025-10-31`,
];
