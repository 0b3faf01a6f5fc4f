import { statedBy, table } from './sources.js';

const eachOf = (tickers, facts) => tickers.split(' ').map(ticker => ({ symbol: `${ticker}.AX`, facts }));

/** Funds that an offer document names as schemes registered in Australia. */
const australian = (issuer, as_of, tickers) =>
  eachOf(tickers, statedBy(`${issuer} product disclosure statement`, as_of, { domicile: 'AU' }));

/** What their issuers published about the starter ASX funds. */
export const ISSUER_FACTS = [
  ...table('Issuer’s holdings file')`
symbol|holdings_count|as_of
VAS.AX|308|2026-09-30
IVV.AX|506|2026-12-29
IOZ.AX|203|2026-09-04
QUAL.AX|300
VAP.AX|28|2026-09-30
IWLD.AX|579|2026-12-29
GLIN.AX|329|2026-12-29
HACK.AX|30
FANG.AX|10
IXJ.AX|112|2026-12-28
ASIA.AX|50|2026-11-10
VAE.AX|1532
STW.AX|202|2026-11-11
E200.AX|93
MVW.AX|76
A200.AX|199
NDQ.AX|101
BGBL.AX|1241`,
  ...table('Vanguard fact sheet', '2026-04-30')`
symbol|holdings_count|inception|distributions|franked_pct|benchmark
VAS.AX||2009-05-04|Quarterly|74.83|S&P/ASX 300 Index
VGS.AX|1275|2014-11-18|Quarterly
VHY.AX|73|2011-05-23|Quarterly|42.02|FTSE Australia High Dividend Yield Index
VGAD.AX|1275|2014-11-18
VEU.AX|3860||Quarterly
VAF.AX|843|2012-10-29|Quarterly
VAP.AX||2010-10-11|Quarterly
VGE.AX|6355|2013-11-18|Quarterly`,
  ...table('iShares fact sheet', '2026-04-30')`
symbol|domicile|inception|distributions|holdings_count
IVV.AX|AU|2000-05-15|Quarterly
IOZ.AX|AU|2010-12-06|Quarterly
IAF.AX|AU|2012-03-12|Quarterly|732
GLIN.AX|AU|2023-05-16|Quarterly
ILB.AX|AU|||11
IEM.AX|AU|2003-04-07|Semi-annual`,
  ...table('Betashares fund page', '2026-10-30')`
symbol|domicile|inception|distributions|franked_pct|tmd_url|pds_url
A200.AX|AU|2018-05-07|Quarterly|43.2|https://www.betashares.com.au/files/TMD/A200.pdf|https://www.betashares.com.au/files/collateral/pds/A200-pds.pdf
NDQ.AX|AU|2015-05-26|Semi-annual||https://www.betashares.com.au/files/TMD/NDQ.pdf|https://www.betashares.com.au/files/collateral/pds/NDQ-pds.pdf
BGBL.AX|AU|2023-05-09|At least annually||https://www.betashares.com.au/files/TMD/BGBL.pdf|https://www.betashares.com.au/files/collateral/pds/BGBL-HGBL-EXUS-TOLL-GVAL-pds.pdf`,
  ...table('Betashares fact sheet', '2026-04-30')`
symbol|distributions|inception
DHHF.AX|Quarterly
QPON.AX|Monthly|2017-06-01`,
  ...eachOf('IFRA', statedBy('VanEck fact sheet', '2026-05-31', { holdings_count: 136, inception: '2016-04-29' })),
  ...eachOf('GOLD', statedBy('Global X fact sheet', '2026-04-30', { domicile: 'AU', inception: '2003-03-28' })),
  ...eachOf('VTS VEU', statedBy('openbasket notes on Vanguard’s fund list', '2026-11-03', { domicile: 'US' })),
  ...australian('Vanguard', '2026-03-27', 'VAS VHY VAP VSO VGS VGAD VAE VAF VGB'),
  ...australian('Vanguard', '2026-03-25', 'VDHG VDGR VDBA'),
  ...australian('iShares', '2026-03-23', 'IOO IHVV IWLD IAA IJP IXJ'),
  ...australian('VanEck', '2024-09-26', 'QUAL QHAL IFRA MOAT'),
  ...australian('Betashares', '2025-02-28', 'DHHF'),
];
