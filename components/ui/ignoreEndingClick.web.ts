/** A browser follows a mouse drag with a click, which would open whatever row is now under the pointer. */
export function ignoreEndingClick() {
  const swallow = (click: MouseEvent) => click.stopPropagation();
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}
