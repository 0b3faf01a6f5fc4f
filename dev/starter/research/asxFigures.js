import { table } from './sources.js';

const REPORT = 'ASX Investment Products report';

/** What the ASX published about the starter funds and companies. */
export const ASX_FIGURES = [
  ...table(REPORT, '2026-11-30')`
symbol|expense_ratio_pct|net_assets|yield_pct|return_1y_pct
VAS.AX|0.07|27299000000|3.12|7.31
VGS.AX|0.18|19499000000|1.2|7.14
IVV.AX|0.04|15435000000|1.01|6.66
NDQ.AX|0.48|9282000000|1.52|5.04
A200.AX|0.04|11590000000|3.35|8.51
VDHG.AX|0.27|4211000000|3.46|7.55
DHHF.AX|0.19|1764000000|2.04|7.35
BGBL.AX|0.08|5977000000|1.14|7.29
VHY.AX|0.25|8487000000|3.6|16.86
QUAL.AX|0.4|9499000000|3.34|7.19
IOZ.AX|0.05|9781000000|3.42|8.2
VSO.AX|0.3|1176000000|4.98|-5
VTS.AX|0.03|7466000000|0.88|6.96
VEU.AX|0.04|6597000000|2.06|8.93
VGAD.AX|0.21|8161000000|2.93|9.7
ETHI.AX|0.59|3915000000|1.7|9.35
GOLD.AX|0.4|5374000000|0|-13.93
AAA.AX|0.18|5210000000|4.31|4.34
VAF.AX|0.1|4016000000|3.41|3.09
IOO.AX|0.4|6015000000|1.19|5.89
E200.AX|0.05|506000000|4.37|9.25
VDGR.AX|0.27|1646000000|4.26|5.74
VDBA.AX|0.27|960000000|5.41|4.21
VAP.AX|0.23|2932000000|3.1|-6.17
VGE.AX|0.48|1833000000|1.49|1.8
VAE.AX|0.4|777000000|1.46|9.32
VESG.AX|0.18|1614000000|1.32|6.97
VGB.AX|0.16|1561000000|3.24|2.97
VBND.AX|0.2|4839000000|9.5|0.47
IAF.AX|0.1|3856000000|3.15|2.97
IHVV.AX|0.1|4258000000|4.2|7.92
IEM.AX|0.69|1877000000|1.5|10.72
IXJ.AX|0.41|1910000000|1.35|14.24
MVW.AX|0.35|3400000000|3.27|6.37
MOAT.AX|0.49|945000000|8.73|12.07
FANG.AX|0.35|1635000000|6.84|-0.77
HACK.AX|0.67|1738000000|3.24|32.72
ASIA.AX|0.67|1180000000|2.19|24.31
HNDQ.AX|0.51|943000000|2.32|5.86
HGBL.AX|0.11|3047000000|1.25|9.77
FAIR.AX|0.49|1056000000|2.95|-3.49
SEMI.AX|0.45|947000000|9.53|42.03
ACDC.AX|0.69|489000000|17.09|-21.54
PMGOLD.AX|0.15|2304000000|0|-13.78
QAU.AX|0.59|1056000000|6.05|-12.09
HBRD.AX|0.55|2435000000|5.56|4.57
QPON.AX|0.22|2539000000|4.64|5.06
SUBD.AX|0.29|4081000000|5.6|4.89
YMAX.AX|0.64|717000000|8.72|10.01
VBTC.AX|0.45|252000000|0|-35.25
GEAR.AX|0.78|590000000|1.77|10.09
BBOZ.AX|1.29|147000000|0|-8.63
DACE.AX|0.28|7191000000|3.17|5.44
STW.AX|0.05|6748000000|3.78|8.21
DGCE.AX|0.3|5898000000|1.26|9.46
DFGH.AX|0.3|4280000000|6.08|12.66
V1AC.AX|0.89|3595000000|6.83|-5.57
HYGG.AX|0.7|3186000000|11.78|-4.57
QHAL.AX|0.43|2661000000|3.43|9.48
RCAP.AX|0.8|2201000000|1.84|9.57
IFRA.AX|0.2|2372000000|2.93|10.49
PGA1.AX|0.85|2154000000|0|10.43
IWLD.AX|0.09|1957000000|1.34|5.86
CRED.AX|0.25|1903000000|5.63|3
GLIN.AX|0.15|2121000000|6.05|12.89
IAA.AX|0.29|1557000000|1.68|23.92
IJP.AX|0.5|1538000000|5.01|11.83
ILB.AX|0.18|1760000000|1.57|3.2
AQLT.AX|0.35|1693000000|3.91|13.31
OZBD.AX|0.19|1688000000|4.75|3.15
VVLU.AX|0.28|1658000000|10.92|21.56`,
  ...table(REPORT, '2026-09-30')`
symbol|issuer|category|return_3y_pct|return_5y_pct|expense_ratio_pct|net_assets|yield_pct|return_1y_pct
VAS.AX|Vanguard|Equity - Australia|12.44|8.72
VGS.AX|Vanguard|Equity - Global|18.57|12.53
IVV.AX|iShares|Equity - Global|19.48|13.9
NDQ.AX|Betashares|Equity - Global|24.08|16.25
A200.AX|Betashares|Equity - Australia|12.7|9.37
VDHG.AX|Vanguard|Mixed Asset|14.94|9.2
DHHF.AX|Betashares|Mixed Asset|15.94|10.49
BGBL.AX|Betashares|Equity - Global|18.93
VHY.AX|Vanguard|Equity - Australia Sectors|16.6|14.08
QUAL.AX|VanEck|Equity - Global Sectors|16.53|11.86
IOZ.AX|iShares|Equity - Australia|12.53|9.19
VSO.AX|Vanguard|Equity - Australia Small/Mid Cap|12.93|6.5
VTS.AX|Vanguard|Equity - Global|19.23|13.01
VEU.AX|Vanguard|Equity - Global|17.58|10.49
VGAD.AX|Vanguard|Equity - Global|20.74|11.38
ETHI.AX|Betashares|Equity - Global Sectors|14.19|9.24
GOLD.AX|Global X|Commodity|26.94|19.57
AAA.AX|Betashares|Cash|4.31|3.46
VAF.AX|Vanguard|Fixed Income - Australia Dollar|3.47|-0.07
IOO.AX|iShares|Equity - Global|23.17|17
E200.AX|StateStreet|Equity - Australia Sectors|11.92|9.58
VDGR.AX|Vanguard|Mixed Asset|12.37|6.92
VDBA.AX|Vanguard|Mixed Asset|9.75|4.7
VAP.AX|Vanguard|Property - Australia|8.87|2.66
VGE.AX|Vanguard|Equity - Emerging Markets|14.13|6.44
VAE.AX|Vanguard|Equity - Asia|21.21|9.84
VESG.AX|Vanguard|Equity - Global Sectors|19.84|12.32
VGB.AX|Vanguard|Fixed Income - Australia Dollar|3.22|-0.49
VBND.AX|Vanguard|Fixed Income - Global|3.26|-1.28
IAF.AX|iShares|Fixed Income - Australia Dollar|3.46|-0.09
IHVV.AX|iShares|Equity - Global|21.16|11.3
IEM.AX|iShares|Equity - Emerging Markets|20.18|8.86
IXJ.AX|iShares|Equity - Global Sectors|6.33|6.07
MVW.AX|VanEck|Equity - Australia|9.6|7.45
MOAT.AX|VanEck|Equity - Global Sectors|10.13|9.06
FANG.AX|Global X|Equity - Global Sectors|33.52|22.62
HACK.AX|Betashares|Equity - Global Sectors|27.52|16.54
ASIA.AX|Betashares|Equity - Asia|43.96|18.08
HNDQ.AX|Betashares|Equity - Global|25.74|13.32
HGBL.AX|Betashares|Equity - Global|21.01
FAIR.AX|Betashares|Equity - Australia Sectors|5.32|1.97
SEMI.AX|Global X|Equity - Global Sectors|59.81|37.02
ACDC.AX|Global X|Equity - Global Sectors|16.49|10.27
PMGOLD.AX|The Perth Mint|Commodity|27.2|19.85
QAU.AX|Betashares|Commodity|28.56|16.87
HBRD.AX|Betashares|Fixed Income - Australia Dollar|6.01|5.16
QPON.AX|Betashares|Fixed Income - Australia Dollar|5.37|4.2
SUBD.AX|VanEck|Fixed Income - Australia Dollar|6.19|4.78
YMAX.AX|Betashares|Equity - Australia Strategy|9.44|8.78
VBTC.AX|VanEck|Crypto Assets
GEAR.AX|Betashares|Equity - Australia Strategy|20.11|13.68
BBOZ.AX|Betashares|Equity - Australia Strategy|-15.92|-12.91
DACE.AX|DFA|Equity - Australia Strategy
STW.AX|StateStreet|Equity - Australia|12.53|9.06
DGCE.AX|DFA|Equity - Global Strategy
DFGH.AX|DFA|Equity - Global Strategy
V1AC.AX|Vinva / Magellan|Equity - Global Strategy|11.09|6.81
HYGG.AX|Hyperion / Pinnacle|Equity - Global Strategy|20.94|8.9
QHAL.AX|VanEck|Equity - Global Sectors|18.33|10.18
RCAP.AX|Resolution / Pinnacle|Property - Global|10
IFRA.AX|VanEck|Equity - Infrastructure|12.55|5.82
PGA1.AX|Plato / Pinnacle|Equity - Global Strategy
IWLD.AX|iShares|Equity - Global|18.54|12.79
CRED.AX|Betashares|Fixed Income - Australia Dollar|5.89|0.83
GLIN.AX|iShares|Equity - Infrastructure|12.56
IAA.AX|iShares|Equity - Asia|37.35|16.38
IJP.AX|iShares|Equity - Asia|17.62|9.8
ILB.AX|iShares|Fixed Income - Australia Dollar|2.81|0.36
AQLT.AX|Betashares|Equity - Australia Sectors|18.66
OZBD.AX|Betashares|Fixed Income - Australia Dollar|4.17
VVLU.AX|Vanguard|Equity - Global Strategy|17.67|13.83`,
  ...table(REPORT, '2025-06-30')`
symbol|benchmark
VGS.AX|MSCI World Ex Australia AUD Index
IVV.AX|S&P 500 Index
NDQ.AX|NASDAQ 100 Stock Index
A200.AX|Solactive Australia 200 Index
VDHG.AX|High Growth Composite Index - ETF
BGBL.AX|Solactive GBS Developed Markets ex Australia Large & Mid Cap Index
QUAL.AX|MSCI World Ex Australia Quality Index
IOZ.AX|S&P/ASX 200 Index
VSO.AX|MSCI Australian Shares Small Cap Index
VTS.AX|CRSP US Total Market Index
VEU.AX|FTSE All- World ex-US Index
VGAD.AX|MSCI World Ex Australia Hedged AUD Index
ETHI.AX|Nasdaq Future Global Sustainability Leaders Index
GOLD.AX|LBMA Gold Price PM USD
AAA.AX|30 Day Bank Bill Swap Rate
VAF.AX|Bloomberg AusBond Composite Index
IOO.AX|S&P Global 100 Index
E200.AX|S&P/ASX 200 Index
VDGR.AX|Growth Composite Index - ETF
VDBA.AX|Balanced Composite Index
VAP.AX|S&P/ASX 300 A-REIT Index
VGE.AX|FTSE Emerging Markets Index
VAE.AX|FTSE Asia Pacific ex Japan Australia and New Zealand
VESG.AX|FTSE Developed ex-Australia ex-Non-renewable Energy, Vice Products and Weapons Index
VGB.AX|Bloomberg AusBond Govt 0+ Yr Index
VBND.AX|Bloomberg Barclays Global Aggregate Float Adjusted Total Return Index (AUD hedged)
IAF.AX|Bloomberg AusBond Composite Bond Index
IHVV.AX|S&P 500 Hedged AUD Index
IEM.AX|MSCI Emerging Markets Index
IXJ.AX|S&P Global 1200 Health Care Index
MVW.AX|Market Australia Equal Weight Index
MOAT.AX|Morningstar Wide Moat Focus Index
FANG.AX|NYSE®FANG+™ Index
HACK.AX|Nasdaq CTA Cybersecurity Total Return Index
ASIA.AX|Solactive Asia ex-Japan Technology & Internet Tigers Index
HNDQ.AX|NASDAQ-100 Currency Hedged AUD Index
HGBL.AX|Solactive GBS Developed Markets ex Australia Large & Mid Cap Index (AUD Hedged)
FAIR.AX|Nasdaq Future Australian Sustainability Leaders Index
SEMI.AX|Solactive Global Semiconductor 30 Index
ACDC.AX|Solactive Battery Value-Chain Index
PMGOLD.AX|Spot Gold Price
QAU.AX|LBMA Gold Price AM USD
HBRD.AX|Solactive Australian Hybrid Securities Index
QPON.AX|Solactive Australian Bank Senior Floating Rate Bond Index
SUBD.AX|iBoxx AUD Investment Grade Subordinated Debt Index
YMAX.AX|Buy/write Solactive Australia 20 Index
GEAR.AX|S&P/ASX 200 Index
BBOZ.AX|Inverse Leveraged S&P/ASX 200 Index
DACE.AX|S&P/ASX 300 Index (Total Return)
DGCE.AX|MSCI World ex Australia Index (net div.)
DFGH.AX|MSCI World ex Australia Index net div., hedged to AUD
HYGG.AX|MSCI World Accumulation Index (AUD)
QHAL.AX|MSCI World ex Australia Quality 100% Hedged to AUD Index
RCAP.AX|FTSE EPRA/NAREIT Developed Index (AUD Hedged) Net TRI
IFRA.AX|FTSE Developed Core Infrastructure 50/50 Index
IWLD.AX|MSCI World ex Australia Custom ESG Leaders Index
CRED.AX|Solactive Australian Investment Grade Corporate Bond Index
GLIN.AX|FTSE Developed Core Infrastructure 50/50 100% Hedged to AUD Net Tax Index
IAA.AX|S&P Asia 50 Index
IJP.AX|MSCI Japan Index
ILB.AX|Bloomberg AusBond Inflation Government 0+ Yr Index
AQLT.AX|Solactive Australia 200 Index
OZBD.AX|Bloomberg Australian Enhanced Yield Composite Bond Index
VVLU.AX|FTSE Developed All-Cap in Australian Dollars Index`,
  ...table('ASX company directory', '2026-11-10')`
symbol|market_cap
BHP.AX|300983598672
CBA.AX|277744547557
CSL.AX|96346365691
NAB.AX|122984467177
WBC.AX|125901364657
ANZ.AX|117771671978
WES.AX|91049674786
MQG.AX|95117476339
FMG.AX|47046583947
RIO.AX|56613498348
TLS.AX|55781604347
WOW.AX|51881317684
WDS.AX|58363774390
GMG.AX|57882436575
COL.AX|30335259960
QAN.AX|14087885287
TCL.AX|45786649915
XRO.AX|12044677165
WTC.AX|15233076146
ALL.AX|38822526326
REA.AX|22709411774
PME.AX|21467532697
RMD.AX|48203178232
COH.AX|9940635384
QBE.AX|39326147782
SUN.AX|21529644056
IAG.AX|20912529908
STO.AX|27995802924
ORG.AX|21017521586
AGL.AX|6054725097
NST.AX|36847737352
EVN.AX|27669057821
PLS.AX|9322986160
MIN.AX|9698346914
LYC.AX|13235508901
S32.AX|20550035173
BSL.AX|13987812372
JHX.AX|24365500638
BXB.AX|28958929676
CPU.AX|24899563364
ASX.AX|13030995409
JBH.AX|8397943081
HVN.AX|5519809477
CAR.AX|9833596888
SEK.AX|5097495506
NXT.AX|8001665876
TNE.AX|10675488122
SHL.AX|9776026710
RHC.AX|12808746212
MPL.AX|14265736783
SIG.AX|32899553083
SCG.AX|18041512310
SGP.AX|10796499902
APA.AX|14807569695
TWE.AX|5144840974
A2M.AX|5118232626
FLT.AX|2492741947
SOL.AX|17917574098
ZIP.AX|2541680476
DRO.AX|1166495052`,
];
