import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createNetPaySnapshot,
  createNumberedRecords,
  createSeveranceSnapshot,
} from '../../../../test/records';
import { asyncStorageSavedStore } from '../asyncStorageSavedStore';
import { createSavedListStore } from '../savedListStore';

const getNames = ({ records }) => records.map(({ name }) => name);

async function createStoreWithRecords(recordCount) {
  for (const record of createNumberedRecords(recordCount))
    await asyncStorageSavedStore.putRecord(record);
  return createSavedListStore(asyncStorageSavedStore);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:41') });
});

test('saving before the list has loaded keeps every record, newest first', async () => {
  const store = await createStoreWithRecords(2);
  const { loadRecords, saveRecord } = store.getState();
  await Promise.all([loadRecords(), saveRecord('새 계산', createNetPaySnapshot())]);

  expect(getNames(store.getState())).toEqual(['새 계산', '계산 1', '계산 2']);
});

test('concurrent changes all reach storage', async () => {
  const { loadRecords, renameRecord, overwriteRecord, deleteRecord } = (
    await createStoreWithRecords(2)
  ).getState();
  await Promise.all([
    loadRecords(),
    renameRecord('record-0', '새 이름'),
    overwriteRecord('record-0', createNetPaySnapshot()),
    deleteRecord('record-1'),
  ]);

  expect((await asyncStorageSavedStore.listRecords()).records).toMatchObject([
    { name: '새 이름', summary: { amount: 2_626_700 } },
  ]);
});

test('a record whose read fails hides no other', async () => {
  const store = await createStoreWithRecords(2);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));
  await store.getState().loadRecords();

  expect(store.getState()).toMatchObject({ records: [{ name: '계산 2' }], unreadableCount: 1 });
});

test("300 records of a 40-year career fit in Android's 6 MB", () => {
  const snapshot = createSeveranceSnapshot(
    { start: '1986-03-02' },
    { departureInsurancePayout: 1_000_000 },
  );

  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(16_000);
});
