import { rateSet2027 } from '../../test/rateSets';
import {
  createHourlySnapshot,
  createNetPaySnapshot,
  createRecords,
  createSeveranceSnapshot,
} from '../../test/records';
import type { Scenario } from './scenario';

const LONGEST_NAME = '내년 봄에 옮길까 고민 중인 판교 회사의 최종 제안, 식대와 상여금 포함';
const ANNUAL_SALARY = { period: 'annual', nonTaxable: 200_000 };

export const savedScenarios: Record<string, Scenario> = {
  saved: async (app, capture) => {
    await app.openTab('저장');
    await capture('saved-empty');
    await app.seedRecords(
      createRecords({
        '이직 제안': createNetPaySnapshot({ ...ANNUAL_SALARY, gross: 46_000_000 }),
        '지금 회사': createNetPaySnapshot({ ...ANNUAL_SALARY, gross: 42_000_000 }),
        '카페 알바': createHourlySnapshot(),
        '연말 퇴사': createSeveranceSnapshot(),
      }),
    );
    await app.getButton(/^이직 제안/).waitFor();
    await capture('home-saved');
    await app.openTab('저장');
    await app.dragRow(/^카페 알바/, 140);
    await capture('saved-swipe');
    await app.page.mouse.up();
    await capture('saved-undo');
    await app.pressButton('되돌리기');
    await app.pressButton('비교하기');
    await capture('compare');
    await app.pressButton(/^첫 번째 계산/);
    await capture('compare-picker');
  },

  'largest saved records': async (app, capture) => {
    const records = createRecords({
      [LONGEST_NAME]: createNetPaySnapshot({ gross: 10_000_000_000 }, rateSet2027),
      프리랜서: createNetPaySnapshot({ mode: 'freelance' }),
    });
    await app.seedRecords([...records, { id: 'corrupt' }]);
    await app.getButton(/^내년 봄/).waitFor();
    await capture('home-largest');
    await app.openTab('저장');
    await capture('saved-largest');
    await app.pressButton('비교하기');
    await app.selectOption('연');
    await capture('compare-largest');
    await app.page.reload();
    await app.pressButton(/^내년 봄/);
    await capture('saved-reopened');
    await app.pressButton('현재 요율로 다시 계산');
    await capture('saved-recalculated');
    await app.pressButton('이 결과로 덮어쓰기');
    await capture('saved-overwrite-sheet');
  },

  'too few records': async (app, capture) => {
    await app.seedRecords(createRecords({ '지금 회사': createNetPaySnapshot() }));
    await app.openTab('저장');
    await app.selectOption('시급');
    await capture('saved-empty-filter');
    await app.pressButton('비교하기');
    await capture('compare-too-few');
  },

  'storage failure': async (app, capture) => {
    await app.page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('Storage is unavailable');
      };
    });
    await app.seedRecords([{ id: 'unreachable' }]);
    await app.openTab('저장');
    await capture('saved-read-failed');
    await app.openTab('시급');
    await app.pressButton('최저시급 넣기');
    await app.pressButton('계산하기');
    await app.pressButton('저장');
    await app.getField('이름').fill(LONGEST_NAME);
    await app.pressButton('저장');
    await capture('saved-write-failed');
  },
};
