import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createFormatter, type Formatter } from '@/lib/format/formatter';
import { createI18n } from '@/lib/i18n';
import type { Language } from '@/lib/i18n/language';

import { fillField, pickDateTime, press } from '../../support/preview';

/** Operates one user's app in one language. Keys are translated, and amounts are in KWD. */
export class AppDriver {
  readonly formatter: Formatter;
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.formatter = createFormatter({
      language,
      country: 'KW',
      currency: 'KWD',
      currencyDecimals: 3,
    });
    this.t = createI18n(this.formatter).t;
  }

  pressButton(key: string, params?: object) {
    return press(this.page, this.t(key, params));
  }

  pressTab(key: string) {
    return press(this.page, this.t(key), 'tab');
  }

  pressChip(key: string) {
    return press(this.page, this.t(key), 'radio');
  }

  /** Returns the pressable row or card that contains `text`. An open sheet's rows come last. */
  getRow(text: string): Locator {
    return this.page.getByRole('button').filter({ hasText: text }).last();
  }

  pressRow(text: string) {
    return this.getRow(text).click();
  }

  async pressMenuAction(key: string) {
    await this.pressButton('common.actions.moreActions');
    await this.pressRow(this.t(key));
  }

  /** Presses a tab of the tab bar, and waits until its screen is in front. */
  async openTab(key: string) {
    await this.pressTab(key);
    await this.expectHeading(this.t(key));
  }

  /** Opens a module that the More tab lists. */
  async openModule(key: string) {
    await this.openTab('common.more.title');
    await this.pressRow(this.t(key));
  }

  /** Presses Back once the screen with `title` is in front. */
  async leaveScreen(title: string) {
    await this.expectHeading(title);
    await this.pressButton('common.actions.back');
  }

  fillField(key: string, text: string) {
    return fillField(this.page, this.t(key), text);
  }

  /** Types `digits` in the script of the language's keyboard. */
  fillNumber(key: string, digits: string) {
    return this.fillField(key, this.formatter.formatDigits(digits));
  }

  pickDate(key: string, date: string) {
    return pickDateTime(this.page, this.t(key), date);
  }

  async selectOption(key: string, value: string) {
    await this.page.getByRole('combobox', { name: this.t(key), exact: true }).selectOption(value);
  }

  getText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  expectText(text: string) {
    return expect(this.getText(text)).toBeVisible();
  }

  expectHeading(name: string) {
    return expect(this.page.getByRole('heading', { name, exact: true }).last()).toBeVisible();
  }

  /** Expects `amount`, with or without its currency, next to the label of `key`. */
  expectAmount(key: string, amount: string) {
    const label = this.page.getByText(this.t(key), { exact: true }).filter({ visible: true });
    const texts = [false, true].map((hideCurrency) =>
      this.page.getByText(this.formatter.formatAmount(amount, { hideCurrency }), { exact: true }),
    );
    return expect(label.locator('..').locator(texts[0].or(texts[1])).last()).toBeVisible();
  }
}
