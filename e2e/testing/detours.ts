import { expect, type Page } from '@playwright/test';

/** What is pressed, in order: a button by its name, or another role's control. */
type Press = string | RegExp | { role: 'radio' | 'searchbox' | 'textbox'; name: RegExp; text?: string };

interface Detour {
  name: string;
  presses: Press[];
  /** It ends in a sheet. */
  sheet?: boolean;
  /** Only some layouts offer it. */
  optional?: boolean;
}

const step = (name: string, ...presses: Press[]): Detour => ({ name, presses });
const sheet = (name: string, ...presses: Press[]): Detour => ({ name, presses, sheet: true });
const optional = (detour: Detour): Detour => ({ ...detour, optional: true });

/** The sheets and steps that no link leads to, by the route that they open from, in the order to take them. */
export const DETOURS: Record<string, Detour[]> = {
  '/sign-in': [step('code', { role: 'textbox', name: /E-mail/, text: 'new@example.com' }, 'Send code')],
  '/register': [step('errors', 'Start ordering')],
  '/account/addresses': [sheet('address errors', 'Add an address', 'Save address')],
  '/account/cards': [sheet('remove card', /^Remove Visa/)],
  '/account/profile': [sheet('default branch', /^Default branch/)],
  '/basket': [
    sheet('save as', 'Save basket as…'),
    sheet('saved baskets', 'Saved baskets'),
    optional(step('remove lines', 'Remove lines')),
  ],
  '/branches': [step('week', /^All hours/), optional(step('map', 'Map'))],
  '/catalogue': [sheet('filters', 'Filters'), optional(sheet('quantity', /^Change quantity of/))],
  '/checkout': [
    optional(sheet('lines', /^Show \d+ lines/)),
    step('fulfilment', /^Step 1/),
    step('slot', /^Step 2/),
    step('payment', /^Step 3/, { role: 'radio', name: /New card/ }),
    sheet('card page', 'Enter card details'),
    step('collection', /^Step 1/, { role: 'radio', name: /Collect/ }),
  ],
  '/favourites': [
    step('search', { role: 'searchbox', name: /Search favourites/, text: 'butter' }),
    sheet('alternatives', /^See alternatives/),
    step('arrange', 'Clear search', 'Arrange'),
  ],
  '/more': [sheet('delete my data', 'Delete my data')],
  '/saved-baskets/[id]': [
    sheet('add products', 'Add products'),
    sheet('rename', 'Rename'),
    sheet('load', 'Load into basket'),
  ],
  '/search': [step('results', { role: 'searchbox', name: /Search/, text: 'ch' })],
};

function controlFor(page: Page, press: Press) {
  const { role, name } =
    typeof press === 'string' || press instanceof RegExp ? { role: 'button' as const, name: press } : press;
  return page.getByRole(role, { name, exact: true }).first();
}

/** Takes each detour from the route that is open, and calls `look` once it has come to rest. */
export async function takeDetours(page: Page, route: string, look: (name: string) => Promise<unknown>) {
  const dialog = page.getByRole('dialog');
  for (const { name, presses, sheet, optional } of DETOURS[route] ?? []) {
    if (optional && presses[0] && !(await controlFor(page, presses[0]).isVisible())) continue;
    for (const press of presses) {
      const control = controlFor(page, press);
      await (typeof press === 'object' && 'text' in press && press.text
        ? control.fill(press.text)
        : control.click());
    }
    if (sheet) {
      const close = dialog.getByRole('button', { name: 'Close', exact: true });
      await expect(close).toBeInViewport({ ratio: 1 });
      await close.click({ trial: true });
    }
    await look(`${route} (${name})`);
    if (sheet) {
      await dialog.getByRole('button', { name: 'Close', exact: true }).click();
      await expect(dialog).toBeHidden();
    }
  }
}
