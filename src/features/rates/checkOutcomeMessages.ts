import type { CheckOutcome } from './classifyRatesResponse';

export const CHECK_OUTCOME_MESSAGES: Readonly<Record<CheckOutcome, string>> = {
  updated: '새 요율을 받았어요.',
  current: '새로 나온 요율이 없어요.',
  rejected: '받은 요율에 문제가 있어 쓰지 않았어요. 지금 요율로 계속 계산해요.',
  outdated: '받은 요율이 오래돼서 쓰지 않았어요. 지금 요율로 계속 계산해요.',
  offline: '인터넷에 연결하지 못했어요. 지금 요율로 계속 계산해요.',
  httpError: '지금은 요율을 받을 수 없어요. 잠시 뒤에 다시 확인해 주세요.',
  storageError: '요율을 저장하지 못했어요. 휴대폰의 저장 공간을 확인해 주세요.',
};
