// Follows cpp/operations.cpp of react-native-nitro-sqlite.
import { openSqliteFile } from '../adapters/createNodeSqlDriver';
import { fakeReactNativeFs } from './fakeFileLibraries';

const databases = new Map();

function getOpenDatabase(name) {
  if (!databases.has(name)) {
    throw new Error(`${name} is not open`);
  }
  return databases.get(name);
}

function convertBlobs(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      ArrayBuffer.isView(value) ? value.slice().buffer : value,
    ]),
  );
}

export const NitroSQLite = {
  native: {
    open(name, location) {
      if (databases.has(name)) {
        throw new Error(`${name} is already open`);
      }
      databases.set(
        name,
        openSqliteFile(
          `${fakeReactNativeFs.DocumentDirectoryPath}/${location}/${name}`,
        ),
      );
    },
    close(name) {
      getOpenDatabase(name).close();
      databases.delete(name);
    },
    executeAsync: async (name, statement, parameters) => ({
      results: getOpenDatabase(name)
        .all(statement, parameters)
        .map(convertBlobs),
    }),
  },
};
