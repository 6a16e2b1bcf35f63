import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFileResponse } from '../../../../dev/fakeRatesSource';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { createRatesStore } from '../ratesStore';

const fetchRates = jest.fn();

async function launchStore(bundledRateSet = rateSet2026) {
  const store = createRatesStore({ fetchRates }, bundledRateSet);
  await store.getState().loadRates();
  return store;
}

/** Launches a store, lets it download `file`, and returns its state afterwards. */
async function downloadFile(file) {
  const store = await launchStore();
  fetchRates.mockResolvedValue(createFileResponse(file));
  await store.getState().checkRates();
  return store.getState();
}

test('an accepted set is cached beside the bundled one', async () => {
  await downloadFile(rateSet2027);

  expect((await launchStore()).getState().rateSets).toMatchObject([
    { year: 2026, source: 'bundled' },
    { year: 2027, source: 'remote' },
  ]);
});

test.each([
  ['out of range', { ...rateSet2027, pensionRate: 0.21 }, 'rejected'],
  ['over 256 KB', { ...rateSet2027, padding: 'x'.repeat(262_144) }, 'rejected'],
  ['older than the bundled set', { ...rateSet2026, taxTableVersion: '2025.9.0' }, 'outdated'],
])('a file that is %s stores nothing', async (_title, file, expected) => {
  expect((await downloadFile(file)).lastOutcome).toBe(expected);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an equal version is accepted', async () => {
  const { rateSets } = await downloadFile({ ...rateSet2026, minWageHourly: 10_500 });

  expect(rateSets).toMatchObject([{ minWageHourly: 10_500 }]);
});

test('an unchanged file counts as current', async () => {
  await downloadFile(rateSet2027);

  expect((await downloadFile(rateSet2027)).lastOutcome).toBe('current');
});

test('an older file does not replace a newer one of its year', async () => {
  await downloadFile({ ...rateSet2027, taxTableVersion: '2027.10.0' });
  const { rateSets } = await downloadFile({ ...rateSet2027, taxTableVersion: '2027.9.0' });

  expect(rateSets[1].taxTableVersion).toBe('2027.10.0');
});

test('a cached set that an app update has overtaken is ignored and flagged', async () => {
  await downloadFile({ ...rateSet2026, minWageHourly: 10_500 });
  const store = await launchStore({ ...rateSet2026, taxTableVersion: '2026.1.0' });

  expect(store.getState()).toMatchObject({
    hasOutdatedSet: true,
    rateSets: [{ minWageHourly: 10_320 }],
  });
});

describe('ETag', () => {
  test('is sent after a restart', async () => {
    await downloadFile(rateSet2027);
    await downloadFile(rateSet2027);

    expect(fetchRates.mock.calls).toEqual([[null], ['"2027.0.0"']]);
  });

  test('is not sent when its cached set is unreadable', async () => {
    await downloadFile(rateSet2027);
    await AsyncStorage.setItem('rates/2027', '{');
    await downloadFile(rateSet2027);

    expect(fetchRates).toHaveBeenLastCalledWith(null);
  });

  test('is not stored when writing the set fails', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

    expect((await downloadFile(rateSet2027)).lastOutcome).toBe('storageError');
    expect(await AsyncStorage.getItem('settings')).toBeNull();
  });
});

test('a check does not overwrite unreadable settings', async () => {
  await AsyncStorage.setItem('settings', '{"schemaVersion":2}');
  await downloadFile(rateSet2027);

  expect(await AsyncStorage.getItem('settings')).toBe('{"schemaVersion":2}');
});

test('concurrent checks share one request', async () => {
  const { checkRates } = (await launchStore()).getState();
  fetchRates.mockResolvedValue({ status: 'notModified' });
  await Promise.all([checkRates(), checkRates()]);

  expect(fetchRates).toHaveBeenCalledTimes(1);
});

test('a response after stopChecks stores nothing', async () => {
  const { checkRates, stopChecks } = (await launchStore()).getState();
  fetchRates.mockResolvedValue(createFileResponse(rateSet2027));
  await Promise.all([checkRates(), stopChecks()]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an older file does not overwrite a newer set whose read failed at launch', async () => {
  await downloadFile({ ...rateSet2027, taxTableVersion: '2027.2.0' });
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
  await downloadFile(rateSet2027);

  expect((await launchStore()).getState().rateSets[1].taxTableVersion).toBe('2027.2.0');
});
