const {default: AxeBuilder} = require('@axe-core/playwright');

const smallTargets = page =>
  page
    .locator(
      'button, input, a, [role=button], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    );

/** The serious axe faults and the small targets of the page as it is, and its contrast faults when dark. */
const findAccessFaults = async page => {
  const light = await new AxeBuilder({page}).setLegacyMode().analyze();
  await page.emulateMedia({colorScheme: 'dark'});
  const dark = await new AxeBuilder({page})
    .setLegacyMode()
    .withRules('color-contrast')
    .analyze();
  await page.emulateMedia({colorScheme: 'light'});
  return [...light.violations, ...dark.violations]
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`)
    .concat(await smallTargets(page));
};

module.exports = {findAccessFaults};
