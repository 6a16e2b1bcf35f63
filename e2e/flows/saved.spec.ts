import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

const LONG_PRESS_MS = 900;

async function restartOnSavedTab(app: AppPage) {
  await app.page.reload();
  await app.openTab('저장');
}

async function swipeRow(app: AppPage) {
  await app.dragRow(/^지금 회사,/, 200);
  await app.page.mouse.up();
  await app.getText('삭제했어요').waitFor();
}

test.beforeEach(async ({ app }) => {
  await app.openApp('offline');
  await app.openTab('실수령액');
  await app.fillFields({ '세전 금액': '3000000' });
  await app.pressButton('계산하기');
  await app.saveResult('지금 회사');
  await restartOnSavedTab(app);
});

test('a tap reopens the record', async ({ app }) => {
  await app.pressButton(/^지금 회사,/);

  await expect(app.getButton('실수령액, 2,626,700원')).toBeVisible();
});

test('a long-press rename survives a reload', async ({ app }) => {
  await app.getButton(/^지금 회사,/).click({ delay: LONG_PRESS_MS });
  await app.getField('이름').fill('이직 전 회사');
  await app.pressButton('저장');
  await app.getText('이름을 바꿨어요').waitFor();
  await restartOnSavedTab(app);

  await expect(app.getButton(/^이직 전 회사, 2,626,700원/)).toBeVisible();
});

test('a swiped record is still gone after a reload', async ({ app }) => {
  await swipeRow(app);
  await restartOnSavedTab(app);

  await expect(app.getText('저장한 계산이 없어요')).toBeVisible();
});

test('an undone deletion survives a reload', async ({ app }) => {
  await swipeRow(app);
  await app.pressButton('되돌리기');
  await app.getButton(/^지금 회사,/).waitFor();
  await restartOnSavedTab(app);

  await expect(app.getButton(/^지금 회사, 2,626,700원/)).toBeVisible();
});

test('a slow swipe does not start a rename', async ({ app, page }) => {
  await app.dragRow(/^지금 회사,/, 60);
  await page.waitForTimeout(LONG_PRESS_MS);

  await expect(app.getField('이름')).toHaveCount(0);
});

test('a reset empties the storage', async ({ app, page }) => {
  await app.openTab('홈');
  await app.pressButton('설정');
  await app.pressButton('모든 데이터 초기화');
  await app.pressButton('모두 지우기');
  await app.getText('모든 데이터를 지웠어요').waitFor();

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
