import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { formatFrenchPossessive } from '@tamis/domain';
import { createInstance } from 'i18next';
import { findSeriousViolations } from './accessibility.js';
import { test } from './fixtures.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const LAYOUT_SETTLE_DELAY_MS = 400;

function loadTranslations(language) {
  const directory = path.join(ROOT_DIRECTORY, 'mobile/src/i18n', language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

/** A scene drives the app on the demo data and captures screens, once per Playwright project. */
export const scene = test.extend({
  /** The app's translation function for the project's language: `t('auth:signIn.submit')`. */
  t: async ({ locale }, provide) => {
    const { language } = new Intl.Locale(locale);
    const i18n = createInstance();
    const t = await i18n.init({
      lng: language,
      resources: { [language]: loadTranslations(language) },
      interpolation: { escapeValue: false },
    });
    i18n.services.formatter.add('possessive', formatFrenchPossessive);
    await provide(t);
  },

  /** Writes `screenshots/PROJECT/NAME.png`. A serious WCAG violation fails the scene without stopping it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
  captureScreen: async ({}, provide, { project }) => {
    await provide(async (page, name) => {
      await page.waitForTimeout(LAYOUT_SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
      expect.soft(await findSeriousViolations(page), `WCAG violations in ${name}`).toEqual([]);
    });
  },
});
