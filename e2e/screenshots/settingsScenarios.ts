import type { Scenario } from './scenario';

export const settingsScenarios: Record<string, Scenario> = {
  home: async (app, capture) => {
    await capture('home');
    await app.openApp('outdated');
    await capture('home-outdated');
  },

  settings: async (app, capture) => {
    await app.openApp('offline,malformed,delayed');
    await app.pressButton('설정');
    await capture('settings-offline');
    await app.pressButton('지금 요율 확인');
    await capture('settings-rejected');
    await app.pressButton('지금 요율 확인');
    await capture('settings-checking');
    await app.getText('새 요율을 받았어요.').waitFor();
    await capture('settings-updated');
    await app.pressButton('글꼴 라이선스');
    await capture('settings-license');
    await app.pressButton('확인');
    await app.pressButton('모든 데이터 초기화');
    await capture('settings-reset');
  },
};
