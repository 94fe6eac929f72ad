import { readFileSync, writeFileSync } from 'node:fs';
import { DamagedFileError, NewerFormatError } from '@/storage/platform/errors';
import { platform } from '@/storage/platform/platform';
import { failWrites, limitGrowth, onStatement, pathOf } from './expo-sqlite';
import { cleanUp, countRows, open, openWith, relaunch, storedContents, withFile } from './harness';
import { contentsOf, layout, otherYard, plan, shuttle, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(async () => {
  jest.useRealTimers();
  await cleanUp();
});

describe('a failed write', () => {
  test('keeps the work, says so once, and is retried by flush', async () => {
    const library = await openWith(yard);
    failWrites();
    let latest = plan;
    for (let tap = 0; tap < 3; tap++) {
      library.savePlan((latest = shuttle(latest)));
      await library.flush();
    }
    expect(library.state().plans.get('plan')).toBe(latest);
    expect([...library.state().unsaved]).toEqual(['plan']);
    expect(library.notices).toEqual([{ kind: 'write-failed' }]);
    failWrites(false);
    await library.flush();
    expect(library.state().unsaved.size).toBe(0);
    expect(library.notices).toEqual([{ kind: 'write-failed' }, { kind: 'write-recovered' }]);
    expect(await storedContents()).toEqual([{ layout, plans: [latest] }]);
  });

  test('is retried unasked, ever less often', async () => {
    const library = await openWith(yard);
    jest.useFakeTimers({ now: 0 });
    const attempts = [];
    onStatement((sql) => {
      if (!sql.startsWith('REPLACE') || attempts.length === 7) return;
      attempts.push(Date.now() / 1000);
      throw new Error('disk I/O error');
    });
    library.deletePlan('plan');
    await jest.advanceTimersByTimeAsync(90_000);
    expect(attempts).toEqual([0, 1, 3, 7, 15, 31, 61]);
    expect([...library.state().unsaved]).toEqual(['plan']);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(library.state().unsaved.size).toBe(0);
    jest.useRealTimers();
    expect(await storedContents()).toEqual([{ layout, plans: [] }]);
  });

  test('of a new layout holds back its plans, and nobody else’s', async () => {
    const other = otherYard('other');
    const library = await openWith(other);
    onStatement((sql, [collection]) => {
      if (sql.startsWith('REPLACE') && collection === 'layouts-0') throw new Error('I/O error');
    });
    library.saveLayout(layout);
    library.savePlan(plan);
    library.savePlan(shuttle(other.plans[0]));
    await library.flush();
    expect([...library.state().unsaved]).toEqual(['layout', 'plan']);
    failWrites(false);
    expect(await storedContents()).toEqual([
      yard,
      { ...other, plans: [shuttle(other.plans[0]), other.plans[1]] },
    ]);
  });

  test('is forgotten when what it saves is deleted', async () => {
    const library = await open();
    failWrites();
    library.saveLayout(layout);
    library.savePlan(plan);
    await library.flush();
    library.deleteLayout('layout');
    await library.flush();
    expect(library.state().unsaved.size).toBe(0);
  });

  test('reopens a browser’s database, whose connection may have been dropped', async () => {
    let opened = 0;
    const openBackend = () => (opened++, platform.openBackend());
    const library = await open({ isShared: true, openBackend });
    onStatement(() => {
      if (opened === 1) throw new Error('Connection to Indexed Database server lost');
    });
    library.saveLayout(layout);
    await library.flush();
    expect(library.notices.map(({ kind }) => kind)).toEqual(['write-failed', 'write-recovered']);
    expect(await storedContents()).toEqual([{ layout, plans: [] }]);
  });
});

describe('a full disk', () => {
  const many = Array.from({ length: 900 }, (_, n) => ({ ...layout.cars[0], id: `car ${n}` }));
  const big = { ...layout, cars: [...layout.cars, ...many] };

  test('rolls a save back, and the retry succeeds', async () => {
    const library = await openWith(yard);
    limitGrowth(1);
    library.saveLayout(big);
    await library.flush();
    expect([...library.state().unsaved]).toEqual(['layout']);
    const onlooker = await open({ databaseName: 'onlooker' });
    expect(await contentsOf(onlooker)).toEqual([yard]);
    limitGrowth(1000);
    await library.flush();
    expect(await storedContents()).toEqual([{ layout: big, plans: [plan] }]);
    expect(countRows()).toBe(5);
  });

  test('refuses an import whole, and the retry succeeds', async () => {
    const library = await open();
    const items = [{ layout: big, plans: [plan] }, otherYard('other')];
    limitGrowth(1);
    await expect(library.addAll(items)).rejects.toThrow('disk is full');
    expect(library.state().layouts.size).toBe(0);
    limitGrowth(1000);
    await library.addAll(items);
    expect(await storedContents()).toEqual(items);
  });
});

test('a failed load rejects, and the next one works', async () => {
  await openWith(yard);
  const library = await relaunch();
  onStatement(() => Promise.reject(new Error('disk I/O error')));
  await expect(library.loadPlans(['plan'])).rejects.toThrow('disk I/O error');
  failWrites(false);
  expect(await library.loadPlans(['plan'])).toEqual([plan]);
});

describe('a database that will not open', () => {
  test('is left untouched when it is from a newer version', async () => {
    withFile((file) => file.exec('CREATE TABLE future (x); PRAGMA user_version = 3'));
    const before = readFileSync(pathOf());
    await expect(open()).rejects.toThrow(NewerFormatError);
    expect(readFileSync(pathOf())).toEqual(before);
  });

  test('is left untouched when it is not a database', async () => {
    writeFileSync(pathOf(), 'junk '.repeat(1000));
    await expect(open()).rejects.toThrow('not a database');
    expect(readFileSync(pathOf(), 'utf8')).toBe('junk '.repeat(1000));
  });

  test('can be set aside, untouched, for a new one that lasts', async () => {
    await (await openWith(otherYard('other'))).close();
    writeFileSync(pathOf(), 'junk '.repeat(1000));
    await expect(open()).rejects.toThrow(DamagedFileError);
    await platform.setAside();
    const library = await open();
    expect(library.state().wasEmptied).toBe(false);
    await library.addAll([yard]);
    expect(await storedContents()).toEqual([yard]);
    expect(readFileSync(pathOf(), 'utf8')).toBe('junk '.repeat(1000));
  });

  test('opens on a retry, whichever statement failed', async () => {
    await (await openWith(yard)).close();
    let failures = 0;
    for (let library; !library;) {
      let count = 0;
      onStatement((sql) => {
        if (sql !== 'ROLLBACK' && count++ === failures) throw new Error('disk I/O error');
      });
      library = await open().catch(() => void failures++);
    }
    expect(failures).toBeGreaterThan(5);
    failWrites(false);
    expect(await storedContents()).toEqual([yard]);
  });
});
