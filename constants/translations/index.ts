import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en-GB/account';
import { auth } from './en-GB/auth';
import { basket } from './en-GB/basket';
import { branches } from './en-GB/branches';
import { catalogue } from './en-GB/catalogue';
import { checkout } from './en-GB/checkout';
import { common } from './en-GB/common';
import { favourites } from './en-GB/favourites';
import { home } from './en-GB/home';
import { orders } from './en-GB/orders';
import { product } from './en-GB/product';
import { savedBaskets } from './en-GB/savedBaskets';

const translation = {
  account,
  auth,
  basket,
  branches,
  catalogue,
  checkout,
  common,
  favourites,
  home,
  orders,
  product,
  savedBaskets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: false,
  load: 'currentOnly',
  resources: { 'en-GB': { translation } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

/** The language never changes while the app runs, so long lists need no subscription for each row. */
export { t } from 'i18next';
