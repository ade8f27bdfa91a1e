import AxeBuilder from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
function measureFaults() {
  const CONTROLS =
    'a[href], button, input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.getElementById('root');
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const nameOf = (element) => JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 50));
  const faults = [];

  function ancestorsOf(element) {
    return element.parentElement ? [element.parentElement, ...ancestorsOf(element.parentElement)] : [];
  }
  const slidesSideways = (element) => {
    const style = getComputedStyle(element);
    return style.overflowX === 'auto' && style.overflowY === 'hidden';
  };

  function checkWidth(element, box) {
    for (const ancestor of ancestorsOf(element)) {
      if (slidesSideways(ancestor)) return;
      if (getComputedStyle(ancestor).overflowX === 'visible') continue;
      const frame = ancestor.getBoundingClientRect();
      if (box.left < frame.left - 1 || box.right > frame.right + 1)
        return faults.push(`${nameOf(element)} runs off the side`);
    }
  }

  for (const control of [...scope.querySelectorAll(CONTROLS)].filter(shown)) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 47.5)
      faults.push(`${nameOf(control)} is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    checkWidth(control, box);
  }
  for (const text of [...scope.querySelectorAll('[dir=auto]:not(input)')].filter(shown)) {
    const box = text.getBoundingClientRect();
    if (text.textContent.length > 6 && box.width < 24)
      faults.push(`${nameOf(text)} is squeezed to ${Math.round(box.width)} wide`);
    checkWidth(text, box);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return [...new Set(faults)];
}

/** Undersized targets and anything that overflows sideways, as sentences. */
export const geometryFaults = (page) => page.evaluate(measureFaults);

export async function accessibilityFaults(page) {
  const axe = new AxeBuilder({ page });
  // What lies under a sheet is out of reach, and has been checked without it.
  if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
  const { violations } = await axe
    // The other mode opens a second page for every check, to merge the results of frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`,
  );
}
