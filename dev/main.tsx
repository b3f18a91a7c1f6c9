import { createBrowserDevice } from './adapters/createBrowserDevice';
import { createBrowserFileSystem } from './adapters/createBrowserFileSystem';
import { createBrowserSqlDriver } from './adapters/sql/createBrowserSqlDriver';

// This module stays small, so that SQLite's worker starts while the browser loads the app.
const appModule = import('./renderApp');

Promise.all([
  appModule,
  createBrowserSqlDriver(),
  createBrowserFileSystem(),
  createBrowserDevice(),
])
  .then(([{ renderApp }, sql, files, device]) =>
    renderApp({ sql, files, device }),
  )
  .catch(async (error: Error) => {
    console.error(error);
    (await appModule).showMessage(error.message);
  });
