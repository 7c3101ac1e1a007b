/** Runs in the page. Returns the start of the HTML of each control without a role or a label. */
function listUnlabelledControls() {
  return [...document.querySelectorAll('[tabindex="0"], button, input, [role="slider"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => element.role !== 'presentation')
    .filter((element) => !(element.matches('[role], input') && element.ariaLabel))
    .map((element) => element.outerHTML.slice(0, 200));
}

/** Throws if a visible control of `page` lacks a role or a label. */
export async function checkControls(page) {
  const controls = await page.evaluate(listUnlabelledControls);
  if (controls.length > 0) {
    throw new Error(`Controls without a role or a label:\n${controls.join('\n')}`);
  }
}
