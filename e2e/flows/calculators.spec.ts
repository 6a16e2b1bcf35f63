import { expect, test } from '../fixtures';

test.beforeEach(({ app }) => app.openApp());

test.describe('net pay', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab('실수령액');
    await app.getField('세전 금액').pressSequentially('3000000');
  });

  test('opens the Breakdown of the typed gross', async ({ app }) => {
    await app.pressButton('계산하기');

    await expect(app.getButton('실수령액, 2,626,700원')).toBeVisible();
  });

  test('expands a line until its last sentence is in view', async ({ app }) => {
    await app.pressButton('계산하기');
    await app.pressButton(/^국민연금/);

    await expect(app.getText('국민연금법 제88조')).toBeInViewport({ ratio: 1 });
  });

  test('removes the formula when its line collapses', async ({ app }) => {
    await app.pressButton('계산하기');
    await app.pressButton(/^국민연금/);
    await app.getText('국민연금법 제88조').waitFor();
    await app.pressButton(/^국민연금/);

    await expect(app.getText('국민연금법 제88조')).toHaveCount(0);
  });

  test('keeps the caret while the first digits are replaced', async ({ app, page }) => {
    await page.keyboard.press('Home');
    await page.keyboard.press('Delete');
    await page.keyboard.type('125');
    await app.getField('세전 금액').blur();

    await expect(app.getField('세전 금액')).toHaveValue('125,000,000');
  });

  test('copies the Breakdown as text', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.pressButton('계산하기');
    await app.pressButton('계산 내역 복사');
    await app.getText('복사했어요').waitFor();

    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      '월 실수령액: 2,626,700원',
    );
  });

  test('follows a rate update', async ({ app }) => {
    await app.pressButton('지금 확인');

    await expect(app.getText('2,615,380원')).toBeVisible();
  });

  test('explains a payslip line on request, while its field has focus', async ({ app }) => {
    await app.pressButton('계산하기');
    await app.pressButton('명세서와 맞춰 보기');
    await app.getField('소득세').pressSequentially('89220');
    await app.pressButton('왜 다른지 보기');

    await expect(app.getText('원천징수 비율이 120%이면 이 금액이 나와요.')).toBeVisible();
  });
});

test('hands the minimum wage over to Net Pay', async ({ app }) => {
  await app.openTab('시급');
  await app.pressButton('최저시급 넣기');
  await app.pressButton('실수령액으로 보내기');

  await expect(app.getField('세전 금액')).toHaveValue('2,152,339');
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("matches the labor ministry's severance example from a picked date", async ({
      app,
      page,
    }) => {
      await app.openTab('퇴직금·연차');
      await app.pressButton('입사일 달력에서 고르기');
      await page.getByLabel('날짜', { exact: true }).fill('2014-10-02');
      await app.pressButton('확인');
      await app.fillFields({
        '마지막 근무일': '2017년 9월 15일',
        '최근 3개월 임금 합계 (세전)': '708만',
        '연간 상여금': '4000000',
        '지난 1년 연차수당': '300,000원',
      });

      await expect(app.getText('7,868,434원')).toBeVisible();
    });
  });
}

test('keeps the current row of a 40-year leave table in view', async ({ app }) => {
  await app.openTab('퇴직금·연차');
  await app.selectOption('연차');
  await app.fillFields({ 입사일: '19860302' });

  await expect(app.getButton('만 40년, 2026.03.02, 현재, 25일')).toBeInViewport({ ratio: 1 });
});
