/** Runs in the page. `methodPath` starts at `fermata`, such as "services.songs.loadLesson". */
function replaceMethod([methodPath, shouldReject]) {
  const names = methodPath.split('.');
  const methodName = names.pop();
  const target = names.reduce((object, name) => object[name], globalThis.fermata);
  target[methodName] = () =>
    shouldReject ? Promise.reject(new Error(`${methodPath} failed`)) : new Promise(() => {});
}

/** Makes every later call of the method stay pending, which holds a loading state. */
export function stallMethod({ page }, methodPath) {
  return page.evaluate(replaceMethod, [methodPath, false]);
}

/** Makes every later call of the method reject. */
export function failMethod({ page }, methodPath) {
  return page.evaluate(replaceMethod, [methodPath, true]);
}
