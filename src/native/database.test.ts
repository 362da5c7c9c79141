import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './database';

const mockConnection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(() => Promise.resolve(mockConnection)),
}));

beforeEach(jest.clearAllMocks);

test('statements share the connection on which the pragmas were set', async () => {
  const database = await openDatabase();

  await database.executeScript('PRAGMA foreign_keys = ON');
  await database.runStatement('DELETE FROM boards');

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(mockConnection.execAsync).toHaveBeenCalledWith('PRAGMA foreign_keys = ON');
  expect(mockConnection.runAsync).toHaveBeenCalledWith('DELETE FROM boards', []);
});

test('selectRows binds its parameters and returns the rows', async () => {
  mockConnection.getAllAsync.mockResolvedValueOnce([{ id: 'a' }]);
  const database = await openDatabase();

  const rows = await database.selectRows('SELECT ?, ?', ["'; --", null]);

  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ["'; --", null]);
  expect(rows).toEqual([{ id: 'a' }]);
});

test("a failed statement rejects with the driver's error", async () => {
  mockConnection.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const database = await openDatabase();

  await expect(database.runStatement('DELETE FROM boards')).rejects.toThrow('disk is full');
});
