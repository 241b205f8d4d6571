/** Returns the text of each visible label or control that extends past the left or right edge of the viewport. */
export const listOverflowingElements = (page) =>
  page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const PANNABLE_TEST_IDS = ['tree-canvas', 'map-panel'];
    const canPan = (element) =>
      PANNABLE_TEST_IDS.includes(element.dataset.testid) || getComputedStyle(element).overflowX === 'auto';
    const hasPannableAncestor = ({ parentElement }) =>
      parentElement !== null && (canPan(parentElement) || hasPannableAncestor(parentElement));
    const isOutsideViewport = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
    };
    return [...document.querySelectorAll('[dir=auto], [tabindex="0"], input, textarea')]
      .filter((element) => element.checkVisibility() && isOutsideViewport(element))
      .filter((element) => !hasPannableAncestor(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });

/**
 * Returns the label of each visible, enabled control that the Tab key skips. The cards on the tree's canvas are exempt,
 * because the People screen lists the same persons for keyboards.
 */
export const listUnfocusableControls = (page) =>
  page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
    return [...document.querySelectorAll(roles.map((role) => `[role=${role}]`).join())]
      .filter((control) => control.checkVisibility() && control.ariaDisabled !== 'true')
      .filter((control) => control.tabIndex < 0 && control.dataset.testid !== 'person-card')
      .map((control) => control.ariaLabel ?? control.textContent);
  });
