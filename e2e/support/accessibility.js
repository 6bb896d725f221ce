import { AxeBuilder } from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SERIOUS_IMPACTS = ['serious', 'critical'];

// AxeBuilder evaluates `axeSource`, over a megabyte by default, twice per analysis.
async function getAxeSource(page) {
  const isInjected = await page.evaluate(() => 'axe' in globalThis);
  return isInjected ? '/* axe is already in the page */' : undefined;
}

/** Returns one `{ rule, html, summary }` per element of `page` that seriously violates WCAG 2.1 A or AA. */
export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page, axeSource: await getAxeSource(page) })
    // The default mode opens a second page to merge the results of frames, and the app has no frame.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    // Reports only react-native-web's ScrollView, a div without a tab stop. The native views need none:
    // VoiceOver and TalkBack scroll them, Android's is focusable while `scrollEnabled` is true, and
    // UIScrollView scrolls by hardware keyboard since iOS 17 (`allowsKeyboardScrolling`).
    .disableRules(['scrollable-region-focusable'])
    .analyze();

  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, summary: failureSummary })),
    );
}
