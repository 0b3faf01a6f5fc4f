import { lists } from './sources.js';

/** The starter funds' largest sectors and countries. */
export const ALLOCATIONS = [
  ...lists('sectors', 'Issuer’s holdings file')`
VAS.AX|2026-09-30|Financials:31.91|Materials:26.39|Health Care:6.97|Industrials:6.97|Consumer Discretionary:6.47|Real Estate:5.53|Energy:4.56|Consumer Staples:3.79|Communication Services:3.21|Information Technology:2.22|Utilities:1.37
IVV.AX|2026-12-29|Information Technology:35.08|Financials:12.31|Health Care:10.32|Consumer Discretionary:9.72|Communication Services:9.46|Industrials:8.42|Consumer Staples:5.13|Energy:3.68|Utilities:2.13|Real Estate:1.94|Materials:1.68
IOZ.AX|2026-09-04|Financials:32.22|Materials:26.86|Health Care:6.58|Industrials:6.51|Consumer Discretionary:6.38|Real Estate:5.35|Energy:4.51|Consumer Staples:3.72|Communication Services:3.24|Information Technology:2.04|Utilities:1.42
VAP.AX|2026-09-30|Real Estate:99.31|Financials:0.6
IWLD.AX|2026-12-29|Information Technology:27.71|Financials:16.74|Health Care:11.19|Industrials:11.11|Communication Services:9.51|Consumer Discretionary:9.11|Consumer Staples:6.05|Materials:3.4|Real Estate:2.06|Utilities:1.76|Energy:1.04
GLIN.AX|2026-12-29|Utilities:51.03|Industrials:29.42|Energy:14.32|Real Estate:3.9|Communication Services:1.05|Information Technology:0.19
HACK.AX||Information Technology:87.1|Industrials:12.66
IXJ.AX|2026-12-28|Health Care:99.63
ASIA.AX|2026-11-10|Information Technology:66.41|Communication Services:18.26|Consumer Discretionary:14.71|Industrials:0.35
VAE.AX||Information Technology:24.15|Financials:20.02|Consumer Discretionary:12|Communication Services:10.07|Industrials:8.14|Materials:5.51|Energy:5.04|Consumer Staples:4.81|Health Care:4.01|Real Estate:3.13|Utilities:3.11
STW.AX|2026-11-11|Financials:33.41|Materials:25.17|Health Care:7.17|Industrials:7.04|Consumer Discretionary:6.64|Real Estate:5.59|Energy:4.29|Consumer Staples:3.75|Communication Services:3.29|Information Technology:2.15|Utilities:1.49
E200.AX||Financials:29.4|Materials:24.17|Health Care:10.06|Real Estate:7.44|Consumer Discretionary:6.83|Industrials:5.91|Energy:4.64|Communication Services:4.2|Consumer Staples:4.06|Information Technology:2.7|Utilities:0.6
VTI|2025-09-30|Information Technology:32.3|Financials:13.32|Consumer Discretionary:10.44|Industrials:9.71|Health Care:9.66|Communication Services:9.41|Consumer Staples:4.6|Energy:3|Real Estate:2.38|Utilities:2.29|Materials:2.06
VOO|2026-11-30|Information Technology:34.89|Financials:12.3|Health Care:10.75|Consumer Discretionary:9.78|Communication Services:9.17|Industrials:8.38|Consumer Staples:5.21|Energy:3.54|Utilities:2.14|Real Estate:1.87|Materials:1.76
VT|2026-11-30|Information Technology:26.73|Financials:15.7|Industrials:11.06|Health Care:10.31|Consumer Discretionary:9.24|Communication Services:6.86|Consumer Staples:5.13|Energy:4.05|Materials:3.84|Utilities:2.48|Real Estate:2.23
VUG|2026-11-30|Information Technology:55.75|Communication Services:14.76|Consumer Discretionary:11.42|Health Care:5.24|Financials:4.85|Industrials:4.32|Consumer Staples:1.59|Real Estate:0.97|Materials:0.45|Energy:0.28
VTV|2026-11-30|Financials:22.56|Health Care:18.05|Industrials:13.92|Information Technology:10.35|Consumer Staples:9.74|Energy:7.94|Utilities:4.5|Consumer Discretionary:4.22|Materials:3.06|Communication Services:2.85|Real Estate:2.57
VO|2026-11-30|Industrials:18.39|Financials:14.03|Information Technology:12.91|Health Care:11.91|Consumer Discretionary:9.3|Energy:8.27|Utilities:8.17|Consumer Staples:5.64|Real Estate:5.1|Materials:4.13|Communication Services:1.64
VB|2026-11-30|Industrials:19.59|Health Care:15.05|Information Technology:14.47|Financials:12.22|Consumer Discretionary:10.63|Real Estate:7.29|Materials:5.2|Energy:4.08|Consumer Staples:3.86|Utilities:3.5|Communication Services:2.85
VWO|2026-11-30|Information Technology:28.91|Financials:18.7|Consumer Discretionary:9.1|Materials:6.92|Industrials:6.88|Communication Services:6.11|Health Care:5.85|Energy:3.92|Consumer Staples:3.64|Utilities:2.69|Real Estate:2.15
VGK|2026-11-30|Financials:23.34|Industrials:18|Health Care:14.32|Consumer Staples:8.59|Information Technology:7.39|Consumer Discretionary:6.62|Materials:5.71|Energy:5.44|Utilities:4.94|Communication Services:2.83|Real Estate:1.38`,
  ...lists('sectors', 'Vanguard fact sheet')`
VGS.AX|2026-04-30|Information Technology:28.1|Financials:15.5|Industrials:11.9|Consumer Discretionary:9.4|Communication Services:9.2|Health Care:8.8|Consumer Staples:5.3|Energy:4.2|Materials:3.1|Utilities:2.8|Real Estate:1.8
VHY.AX|2026-04-30|Financials:39.6|Materials:23.1|Energy:11.8|Industrials:7.5|Communication Services:5.9|Consumer Discretionary:4.4|Consumer Staples:4.2|Utilities:2.6|Health Care:0.9|Information Technology:0.1
VGAD.AX|2026-04-30|Information Technology:28.1|Financials:15.5|Industrials:11.9|Consumer Discretionary:9.4|Communication Services:9.2|Health Care:8.8|Consumer Staples:5.3|Energy:4.2|Materials:3.1|Utilities:2.8|Real Estate:1.8
VGE.AX|2026-04-30|Information Technology:32.1|Financials:19.6|Consumer Discretionary:9.8|Industrials:9.4|Materials:7.4|Energy:4.9|Communication Services:4|Consumer Staples:3.7|Health Care:3.6|Utilities:3|Real Estate:2.4`,
  ...lists('sectors', 'Betashares fact sheet')`
DHHF.AX|2026-04-30|Financials:23.1|Information Technology:16.5|Materials:11.7|Industrials:10.6|Consumer Discretionary:8.3|Health Care:7.7|Communication Services:6.2|Energy:4.6|Consumer Staples:4.5`,
  ...lists('sectors', 'Betashares fund page')`
A200.AX|2026-10-30|Financials:35|Materials:24.2|Health Care:7.2|Industrials:6.8|Consumer Discretionary:6.4|Real Estate:5.4|Energy:4.7|Consumer Staples:3.7|Communication Services:3.2
BGBL.AX|2026-10-30|Information Technology:30.5|Financials:15.8|Industrials:10.5|Health Care:10.1|Consumer Discretionary:8.8|Communication Services:7.5|Consumer Staples:5.5|Energy:4.6|Materials:2.7
NDQ.AX|2026-10-30|Information Technology:57.9|Communication Services:13.2|Consumer Discretionary:11|Consumer Staples:6.8|Health Care:4.8|Industrials:3.3|Utilities:1.2|Materials:1.1|Energy:0.5|Financials:0.2`,
  ...lists('sectors', 'US Funds dataset (Kaggle)')`
SPY|2021-06-30|Information Technology:24.22|Financials:14.23|Health Care:13.09|Consumer Discretionary:12|Communication Services:11.14
QQQ|2021-06-30|Information Technology:45.46|Communication Services:19.55|Consumer Discretionary:17.27|Health Care:7.04|Consumer Staples:4.68
IVV|2021-06-30|Information Technology:24.23|Financials:14.21|Health Care:13.09|Consumer Discretionary:12.01|Communication Services:11.14
SCHD|2021-06-30|Financials:21.69|Industrials:18.05|Information Technology:16.26|Consumer Staples:14.04|Health Care:12.64
VXUS|2021-06-30|Financials:17.64|Information Technology:13.07|Industrials:12.94|Consumer Discretionary:12.64|Health Care:9.19
QQQM|2021-06-30|Information Technology:45.46|Communication Services:19.55|Consumer Discretionary:17.26|Health Care:7.04|Consumer Staples:4.68
IWM|2021-06-30|Health Care:21.12|Industrials:14.38|Information Technology:13.92|Financials:13.57|Consumer Discretionary:11.13
SMH|2021-06-30|Information Technology:100
JEPI|2021-06-30|Consumer Staples:16.08|Financials:14.56|Industrials:14.27|Health Care:13.64|Information Technology:10.42
ARKK|2021-06-30|Information Technology:30.5|Health Care:29.47|Communication Services:25.01|Consumer Discretionary:11.42|Industrials:2.11
DIA|2021-06-30|Financials:20.68|Health Care:17.92|Information Technology:17.32|Industrials:16.7|Consumer Discretionary:13.44
IEFA|2021-06-30|Industrials:16.32|Financials:15.91|Health Care:12.01|Consumer Discretionary:11.96|Information Technology:9.81
IWF|2021-06-30|Information Technology:38.94|Consumer Discretionary:18.18|Communication Services:12.75|Health Care:8.93|Financials:7.35
IWD|2021-06-30|Financials:20.73|Health Care:17.5|Industrials:11.7|Information Technology:10.3|Communication Services:8.7
ITOT|2021-06-30|Information Technology:24.11|Financials:13.87|Health Care:13.46|Consumer Discretionary:11.9|Communication Services:10.48
EFA|2021-06-30|Financials:16.88|Industrials:15.01|Health Care:12.8|Consumer Discretionary:11.62|Consumer Staples:10.56
EEM|2021-06-30|Information Technology:21.48|Financials:19|Consumer Discretionary:14.92|Communication Services:10.97|Materials:8.79
ACWI|2021-06-30|Information Technology:20.41|Financials:15.58|Consumer Discretionary:12.01|Health Care:11.74|Communication Services:9.87
SCHG|2021-06-30|Information Technology:39.21|Communication Services:17.07|Consumer Discretionary:15.01|Health Care:12.05|Financials:7.98
SCHX|2021-06-30|Information Technology:25.13|Financials:13.82|Health Care:13.04|Consumer Discretionary:11.63|Communication Services:11.26
SCHF|2021-06-30|Financials:17.85|Industrials:14.86|Information Technology:11.55|Health Care:11.05|Consumer Discretionary:10.87
XLC|2021-06-30|Communication Services:100
XLRE|2021-06-30|Real Estate:100
IBB|2021-06-30|Health Care:99.81|Materials:0.19
ITA|2021-06-30|Industrials:94.65|Information Technology:5.35
CIBR|2021-06-30|Information Technology:93.03|Industrials:6.71|Communication Services:0.25
BOTZ|2021-06-30|Industrials:43.55|Information Technology:42.59|Health Care:13.05|Energy:0.69|Financials:0.12
ICLN|2021-06-30|Utilities:53.82|Information Technology:22.83|Industrials:21.52|Materials:1.06|Energy:0.78
URA|2021-06-30|Energy:70.69|Industrials:15.02|Materials:11.08|Financials:1.67|Utilities:1.54
LIT|2021-06-30|Materials:39.04|Industrials:31.82|Consumer Discretionary:16.36|Information Technology:12.77
QUAL|2021-06-30|Information Technology:22.53|Financials:15.95|Health Care:13.14|Communication Services:11.4|Industrials:9.35
MTUM|2021-06-30|Financials:35.06|Information Technology:15.37|Communication Services:13.01|Industrials:12.68|Consumer Discretionary:10.06
USMV|2021-06-30|Information Technology:20.53|Health Care:18.42|Consumer Staples:12.82|Communication Services:11.03|Industrials:10.51
DGRO|2021-06-30|Financials:19.05|Information Technology:18.75|Health Care:17.29|Industrials:12.67|Consumer Staples:10.13
AVUV|2021-06-30|Financials:29.13|Industrials:19.59|Consumer Discretionary:16.01|Energy:12.17|Materials:7.68
MOAT|2021-06-30|Health Care:22.55|Information Technology:21.8|Industrials:13.6|Consumer Staples:10.84|Financials:8.84
QYLD|2021-06-30|Information Technology:45.45|Communication Services:19.64|Consumer Discretionary:17.27|Health Care:6.97|Consumer Staples:4.69
INDA|2021-06-30|Financials:25.69|Information Technology:17.69|Energy:12.52|Materials:9.87|Consumer Staples:9.4
FXI|2021-06-30|Consumer Discretionary:32.28|Financials:28.81|Communication Services:15|Health Care:7.88|Real Estate:5.15
KWEB|2021-06-30|Consumer Discretionary:37.89|Communication Services:37.78|Health Care:7.51|Information Technology:5.19|Real Estate:4.2
EWA|2021-06-30|Financials:34.11|Materials:20.83|Health Care:10.84|Real Estate:6.56|Industrials:5.78`,
  ...lists('countries', 'Issuer’s holdings file')`
VAS.AX|2026-09-30|Australia:99.41
IVV.AX|2026-12-29|United States:99.87
IOZ.AX|2026-09-04|Australia:95.61|United States:2.29|New Zealand:0.76|Canada:0.17
VAP.AX|2026-09-30|Australia:99.91
IAF.AX||Australia:87.34|Germany:2.18|Canada:1.17|United States:0.72|New Zealand:0.69|Netherlands:0.58
IWLD.AX|2026-12-29|United States:73.29|Japan:6.48|Canada:3.44|United Kingdom:3.17|France:2.47|Switzerland:2.4
GLIN.AX|2026-12-29|United States:59.34|Canada:10.93|Spain:6.1|Australia:5.65|United Kingdom:4.21|Japan:3.7
HACK.AX||United States:73.85|India:5.52|Canada:5.49|Israel:4.26|United Kingdom:3.81|France:3.58
IXJ.AX|2026-12-28|United States:72.1|Switzerland:9.66|United Kingdom:4.94|Japan:3.67|France:2.11|Denmark:1.96
ASIA.AX|2026-11-10|Taiwan:41.05|China:33.9|South Korea:19.89|India:3.06|Singapore:1.83
VAE.AX||India:22.16|Taiwan:18.22|Cayman Islands:16.2|South Korea:13.94|China:12.81|Hong Kong:5.15
STW.AX|2026-11-11|Australia:95.81|United States:2.74|New Zealand:1.31|Canada:0.15
E200.AX||Australia:100
VTI|2025-09-30|United States:99.17
VOO|2026-11-30|United States:99.79
VT|2026-11-30|United States:61.84|Japan:5.71|United Kingdom:3.09|Canada:2.95|Taiwan:2.94|Hong Kong:2.16
VUG|2026-11-30|United States:99.63
VTV|2026-11-30|United States:99.76
VO|2026-11-30|United States:99.49
VB|2026-11-30|United States:98.74
VWO|2026-11-30|Taiwan:29.64|India:18.42|Hong Kong:17.3|China:5.96|Brazil:3.93|South Africa:3.44
VGK|2026-11-30|United Kingdom:22.84|Switzerland:14.72|France:13.67|Germany:12.6|Netherlands:7.11|Spain:5.83`,
  ...lists('countries', 'Betashares fund page')`
BGBL.AX|2026-10-30|United States:73.9|Japan:6.7|Canada:3.5|United Kingdom:2.8|Germany:2.1|France:1.8`,
  ...lists('countries', 'Vanguard fact sheet')`
VGS.AX|2026-04-30|United States:73.1|Japan:5.8|United Kingdom:3.7|Canada:3.5|France:2.5|Switzerland:2.3
VGAD.AX|2026-04-30|United States:73.1|Japan:5.8|United Kingdom:3.7|Canada:3.5|France:2.5|Switzerland:2.3
VEU.AX|2026-04-30|Japan:15.1|United Kingdom:8.6|Canada:7.9|China:7.9|Taiwan:7.9|South Korea:6
VGE.AX|2026-04-30|Taiwan:29.4|China:28.9|India:16.4|Brazil:4.9|South Africa:3.8|Saudi Arabia:3.2`,
  ...lists('countries', 'Betashares fact sheet')`
DHHF.AX|2026-04-30|United States:41.9|Australia:37|Japan:3.6|China:1.9|Taiwan:1.8|Canada:1.8`,
  ...lists('countries', 'VanEck fact sheet')`
IFRA.AX|2026-05-31|United States:57.9|Canada:11.5|Australia:6.8|Spain:6.2|United Kingdom:4.1|Japan:3.4`,
];
