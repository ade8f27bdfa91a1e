import { weakMapMemoize } from '@reduxjs/toolkit';
import i18next, { type TFunction } from 'i18next';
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
});

const lookUp = i18next.t as (key: string, options: object) => unknown;
const templateOf = weakMapMemoize((key: string, count?: number) =>
  lookUp(key, { count, returnObjects: true, skipInterpolation: true }),
);

/**
 * The language never changes while the app runs, so rows need no subscription, and each phrase is looked up
 * once: i18next's look-up costs as much as drawing the words.
 */
export const t = ((key: string, values?: { count?: number } & Record<string, unknown>) => {
  // In English, every count from 2 up takes the same phrase.
  const template = templateOf(key, values?.count && Math.min(values.count, 2));
  if (typeof template !== 'string' || !values) return template;
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name] ?? ''));
}) as TFunction;
