import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export const TradeFiles = lazyNamed(() => import('./TradeFiles'), 'TradeFiles');

export default { strings };
