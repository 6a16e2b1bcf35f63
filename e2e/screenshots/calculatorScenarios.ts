import type { AppPage } from '../AppPage';
import type { Scenario } from './scenario';

async function fillAnnualSalary(app: AppPage) {
  await app.openTab('실수령액');
  await app.selectOption('연봉');
  await app.fillFields({ '세전 금액': '42000000', '월 비과세액': '200000' });
}

export const calculatorScenarios: Record<string, Scenario> = {
  'net pay': async (app, capture) => {
    await app.openTab('실수령액');
    await capture('net-empty');
    await fillAnnualSalary(app);
    await capture('net-filled');
    await app.pressButton('계산하기');
    await app.pressButton(/^국민연금/);
    await capture('net-breakdown');
    await app.pressButton(/^소득세/);
    await app.selectOption('연');
    await capture('net-breakdown-annual');
    await app.pressButton('저장');
    await capture('net-save-sheet');
  },

  'net pay options': async (app, capture) => {
    await app.openTab('실수령액');
    await app.fillFields({ '세전 금액': '300' });
    await capture('net-negative');
    await app.fillFields({ '세전 금액': '3000000.5', 자녀: '2' });
    await capture('net-invalid');
    await app.fillFields({ '세전 금액': '3000000', 자녀: '0' });
    await app.pressButton(/기준, 바꾸기/);
    await capture('net-month-sheet');
    await app.selectOption('6월');
    await app.pressButton('실수령액으로 세전 금액 찾기');
    await app.fillFields({ '원하는 월 실수령액': '3000000' });
    await capture('net-required-gross');
    await app.pressButton('이 금액 넣기');
    await app.pressButton('상세 조건');
    await app.toggleSwitch('고용보험');
    await capture('net-options');
  },

  'largest net pay': async (app, capture) => {
    await app.openTab('실수령액');
    await app.fillFields({ '세전 금액': '10000000000', '월 비과세액': '1000000000' });
    await capture('net-largest');
    await app.pressButton('계산하기');
    await app.selectOption('연');
    await app.pressButton(/^건강보험/);
    await capture('net-largest-breakdown');
  },

  freelance: async (app, capture) => {
    await app.pressButton('지금 확인');
    await app.openTab('실수령액');
    await app.selectOption(/프리랜서/);
    await app.fillFields({ '세전 금액': '1000000' });
    await app.pressButton('상세 조건');
    await capture('freelance');
    await app.pressButton('계산하기');
    await app.pressButton(/^보험료와/);
    await capture('freelance-breakdown');
  },

  payslip: async (app, capture) => {
    await fillAnnualSalary(app);
    await app.pressButton('계산하기');
    await app.pressButton('명세서와 맞춰 보기');
    await capture('payslip-empty');
    await app.fillFields({ 소득세: '123320', 건강보험: '118630', 국민연금: '147250' });
    await capture('payslip');
    await app.pressButton('이 조건으로 다시 계산');
    await app.fillFields({ 고용보험: '59400', 지방소득세: '10000000000', 실지급액: '2900000' });
    await capture('payslip-unexplained');
  },

  hourly: async (app, capture) => {
    await app.openTab('시급');
    await capture('hourly-empty');
    await app.fillFields({ 시급: '10000', '주 근무시간': '20', '주 근무일': '4' });
    await capture('hourly-below-minimum');
    await app.pressButton('최저시급 넣기');
    await app.fillFields({ '주 근무시간': '14.5' });
    await capture('hourly-short-hours');
    await app.fillFields({ '주 근무시간': '45', '주 근무일': '5' });
    await app.toggleSwitch('수습 기간');
    await app.toggleSwitch('5인 이상 사업장');
    await app.pressButton('계산하기');
    await app.pressButton(/^주휴수당/);
    await app.pressButton(/^월 209시간/);
    await capture('hourly-breakdown');
  },

  'largest hourly pay': async (app, capture) => {
    await app.openTab('시급');
    await app.pressButton('상세 조건');
    await app.fillFields({ 시급: '10000000', '주 근무시간': '52', '주 야간 근무': '40' });
    await app.toggleSwitch('수습 기간');
    await app.toggleSwitch('5인 이상 사업장');
    await capture('hourly-largest');
    await app.pressButton(/기준, 바꾸기/);
    await capture('hourly-year-sheet');
  },
};
