import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { failMethod, stallMethod } from '../support/injectFaults';

/** Opens the Adjust sheet on an imported waltz, and presses each `[name, role]` control. */
function createScene(controls) {
  return {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await preview.press('Adjust');
      for (const [name, role] of controls) await preview.press(name, role);
      await preview.page.getByText('Rebuilding the levels…').waitFor({ state: 'hidden' });
      await preview.getControl('The opening bars', 'img').waitFor();
    },
  };
}

/** Opens the Adjust sheet with a fault in a method of `songs`, and presses each control. */
function createFaultScene(injectFault, methodName, controls = []) {
  return {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await injectFault(preview, `services.songs.${methodName}`);
      await preview.press('Adjust');
      for (const [name, role] of controls) await preview.press(name, role);
    },
  };
}

export const scenes = {
  'adjust-loading': createFaultScene(stallMethod, 'loadSource'),
  'adjust-load-failed': createFaultScene(failMethod, 'loadSource'),
  'adjust-rebuilding': createFaultScene(stallMethod, 'applyEdits', [['Left hand', 'switch']]),
  'adjust-save-failed': createFaultScene(failMethod, 'applyEdits', [['Left hand', 'switch']]),
  'adjust-parts': createScene([]),
  'adjust-hands': createScene([
    ['Hands', 'radio'],
    ['Split at one key', 'switch'],
  ]),
  'adjust-rhythm': createScene([
    ['Rhythm', 'radio'],
    ['Lengthen the pickup'],
    ['Lengthen the pickup'],
  ]),
  'adjust-key': createScene([['Key', 'radio'], ['Transpose down'], ['Transpose down']]),
};
