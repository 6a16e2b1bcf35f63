import type { Page } from '@playwright/test';

const PINNED_TIME = new Date('2027-01-09T09:41:00+09:00');

/** Drives the browser preview by the roles and labels that a screen reader sees. */
export class AppPage {
  constructor(readonly page: Page) {}

  async openApp(rates = 'offline,published') {
    await this.page.clock.setSystemTime(PINNED_TIME);
    await this.page.goto(`/?rates=${rates}`);
    await this.getButton('설정').waitFor();
  }

  /** Stores `records` as saved calculations, and restarts the app. */
  async seedRecords(records: readonly { id: string }[]) {
    await this.page.evaluate((items) => {
      for (const item of items) localStorage.setItem(`saved/${item.id}`, JSON.stringify(item));
    }, records);
    await this.page.reload();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openTab(title: string) {
    await this.page.getByRole('tab', { name: `${title} 탭` }).click();
  }

  /** Presses the last match, which is in the sheet when one is open. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name, exact: true }).click();
  }

  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getField(label).fill(text);
      await this.getField(label).blur();
    }
  }

  async saveResult(name: string) {
    await this.pressButton('저장');
    await this.getField('이름').fill(name);
    await this.pressButton('저장');
    await this.getText('저장했어요').waitFor();
  }

  /** Drags a saved row leftward with the mouse, and leaves the button pressed. */
  async dragRow(name: RegExp, distance: number) {
    const box = (await this.getButton(name).boundingBox())!;
    const startX = box.x + box.width - 20;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, y, { steps: 12 });
  }
}
