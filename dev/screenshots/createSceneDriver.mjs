/** The steps that a scene can take on a page. A label is a locale key or a regular expression. */
import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

const PRESSABLE_ROLES = ['button', 'tab', 'checkbox', 'radio', 'switch'];

export async function createSceneDriver(page, language) {
  const translation = JSON.parse(readFileSync(`locales/${language}.json`, 'utf8'));
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
  });

  function findByRole(role, label) {
    return page.getByRole(role, { name: label instanceof RegExp ? label : t(label), exact: true });
  }

  function findPressable(label) {
    return PRESSABLE_ROLES.map((role) => findByRole(role, label))
      .reduce((first, second) => first.or(second))
      .first();
  }

  return {
    pressLabel: (label) => findPressable(label).click(),
    waitForTimeout: (milliseconds) => page.waitForTimeout(milliseconds),
    pressTestId: (testId) => page.getByTestId(testId).click(),
    fillField: (label, text) => findByRole('textbox', label).fill(text),

    runAction: (name, argument) =>
      page.evaluate((call) => void window.sceneActions[call.name](call.argument), {
        name,
        argument,
      }),

    typeDeletionKeyword: () => page.getByRole('textbox').fill(t('deleteAccount.keyword')),

    scrollToEnd: () =>
      page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = 1e6;
        }
      }),

    async swipeRow(index) {
      const row = page.getByRole('button').and(page.getByTestId('campaign-card')).nth(index);
      const { x, y, width, height } = await row.boundingBox();
      const session = await page.context().newCDPSession(page);
      await session.send('Input.synthesizeScrollGesture', {
        x: x + width - 20,
        y: y + height / 2,
        xDistance: -160,
        gestureSourceType: 'touch',
      });
    },
  };
}
