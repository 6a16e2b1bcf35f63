import type { Scenario } from './scenario';

const WAGES_LABEL = '최근 3개월 임금 합계 (세전)';
const ORDINARY_WAGE_LABEL = '월 통상임금 (선택)';
const MAX_AMOUNT_TEXT = '10000000000';

export const severanceScenarios: Record<string, Scenario> = {
  severance: async (app, capture) => {
    await app.openTab('퇴직금·연차');
    await capture('severance-empty');
    await app.fillFields({ 입사일: '20210230', '마지막 근무일': '2026' });
    await capture('severance-invalid');
    await app.fillFields({ 입사일: '20260307', '마지막 근무일': '20261231' });
    await capture('severance-not-yet');
    await app.fillFields({
      입사일: '20210302',
      [WAGES_LABEL]: '10500000',
      '연간 상여금': '4000000',
      [ORDINARY_WAGE_LABEL]: '3100000',
    });
    await capture('severance-filled');
    await app.pressButton('계산하기');
    await app.pressButton(/^퇴직금,/);
    await capture('severance-breakdown');
  },

  'largest severance': async (app, capture) => {
    await app.openTab('퇴직금·연차');
    await app.pressButton('상세 조건');
    await app.fillFields({
      입사일: '19870105',
      [WAGES_LABEL]: MAX_AMOUNT_TEXT,
      '연간 상여금': MAX_AMOUNT_TEXT,
      '제외 기간': '30',
      '출국만기보험금 (선택)': MAX_AMOUNT_TEXT,
    });
    await capture('severance-largest');
    await app.pressButton('계산하기');
    await app.pressButton(/^퇴직소득세/);
    await capture('severance-largest-breakdown');
  },

  leave: async (app, capture) => {
    await app.openTab('퇴직금·연차');
    await app.selectOption('연차');
    await capture('leave-empty');
    await app.fillFields({
      입사일: '20210302',
      [ORDINARY_WAGE_LABEL]: '3100000',
      '사용한 연차': '9.5',
      '마지막 근무일': '20261231',
    });
    await app.getText('입사일').scrollIntoViewIfNeeded();
    await app.page.mouse.wheel(0, -200);
    await capture('leave-table');
    await app.selectOption('회계연도 기준');
    await app.pressButton(/^1년 미만/);
    await capture('leave-fiscal-year');
    await app.pressButton('계산하기');
    await app.pressButton(/^2026년 연차/);
    await capture('leave-breakdown');
  },

  'leave limits': async (app, capture) => {
    await app.openTab('퇴직금·연차');
    await app.selectOption('연차');
    await app.fillFields({ 입사일: '19870120' });
    await capture('leave-40-years');
    await app.pressButton('상세 조건');
    await app.fillFields({ 입사일: '20260307', '주 근무시간': '22', '사용한 연차': '12' });
    await capture('leave-part-time');
    await app.fillFields({ '주 근무시간': '14' });
    await capture('leave-short-hours');
    await app.selectOption('퇴직금');
    await capture('severance-short-hours');
  },
};
