import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const forms = () => import('./BasketFormScreens');

export default {
  strings,
  screens: [
    {
      name: 'NewBasket',
      path: '/baskets/new',
      section: 'invest',
      title: 'baskets:new',
      component: lazyNamed(forms, 'NewBasketScreen'),
    },
    {
      name: 'Basket',
      path: '/baskets/:id',
      section: 'invest',
      title: 'baskets:title',
      component: lazyNamed(() => import('./BasketScreen'), 'BasketScreen'),
    },
    {
      name: 'EditBasket',
      path: '/baskets/:id/edit',
      section: 'invest',
      title: 'baskets:edit',
      component: lazyNamed(forms, 'EditBasketScreen'),
    },
    {
      name: 'InvestInBasket',
      path: '/baskets/:id/invest',
      section: 'invest',
      title: 'baskets:invest',
      component: lazyNamed(() => import('../plans/InvestNow'), 'InvestInBasketScreen'),
    },
  ],
  slots: {
    'home.shortcuts': [
      { key: 'baskets', order: 30, icon: 'basket-outline', title: 'baskets:shortcut', path: '/invest?tab=baskets' },
    ],
  },
};
