/**
 * Makes a view inert when it becomes `aria-hidden`, as a covered tab or the content behind a dialog
 * does. iOS skips such a view with a keyboard too, whereas a browser would still tab into it.
 */
export function disableHiddenViews(root: HTMLElement) {
  new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        target.inert = target.ariaHidden === 'true';
      }
    }
  }).observe(root, { attributeFilter: ['aria-hidden'], subtree: true });
}
