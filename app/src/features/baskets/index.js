import { pathTo, screen } from '../../navigation';
import { strings } from './strings';

const forms = () => import('./BasketFormScreens');

export default {
  strings,
  screens: [
    screen('newBasket', 'baskets:new', forms, { section: 'invest' }),
    screen('basket', 'baskets:title', () => import('./BasketScreen'), { section: 'invest' }),
    screen('editBasket', 'baskets:edit', forms, { section: 'invest' }),
    screen('investInBasket', 'baskets:invest', forms, { section: 'invest' }),
  ],
  slots: {
    'home.shortcuts': [
      {
        key: 'baskets',
        order: 30,
        icon: 'basket-outline',
        title: 'baskets:shortcut',
        path: pathTo.invest({ tab: 'baskets' }),
      },
    ],
  },
};
