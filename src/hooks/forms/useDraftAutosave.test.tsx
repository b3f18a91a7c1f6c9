import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { openTestServices } from '../../../test/support/openTestServices';
import { buildTestDraft } from '../../../test/support/recordFixtures';
import { createQueryClient } from '../../context/createQueryClient';
import { ServicesContext } from '../../context/ServicesContext';
import { createI18n } from '../../i18n/createI18n';
import { listDrafts } from '../../repositories/draftRepository';
import { discardDraft } from '../../usecases/discardDraft';
import { useDraftAutosave } from './useDraftAutosave';

const draft = buildTestDraft('tree');

async function renderAutosave() {
  const services = await openTestServices();
  const Providers = ({ children }) => (
    <QueryClientProvider client={createQueryClient()}>
      <I18nextProvider i18n={createI18n('en')}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </I18nextProvider>
    </QueryClientProvider>
  );
  const { result } = renderHook(() => useDraftAutosave(() => draft), {
    wrapper: Providers,
  });
  return { services, autosave: result.current };
}

it('does not write the draft again for a GPS fix that arrives as the form ends', async () => {
  const { services, autosave } = await renderAutosave();
  autosave.recordChange(true);
  await autosave.runAndStop(async () => {
    await discardDraft(services, draft.recordId);
    autosave.recordChange(false);
  });
  await autosave.flushDraft();
  expect(await listDrafts(services.database)).toEqual([]);
});

it('keeps a change that was made during a failed save', async () => {
  const { services, autosave } = await renderAutosave();
  const failedSave = autosave.runAndStop(async () => {
    autosave.recordChange(true);
    throw new Error('SQLITE_FULL');
  });
  await expect(failedSave).rejects.toThrow('SQLITE_FULL');
  await autosave.flushDraft();
  expect(await listDrafts(services.database)).toEqual([draft]);
});
