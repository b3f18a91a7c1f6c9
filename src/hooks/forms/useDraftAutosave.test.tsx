import { QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
} from '../../../test/support/recordFixtures';
import { createQueryClient } from '../../context/createQueryClient';
import { createNoticeStore, NoticeContext } from '../../context/NoticeContext';
import { FormattingContext } from '../../context/PreferencesContext';
import { ServicesContext } from '../../context/ServicesContext';
import { createI18n } from '../../i18n/createI18n';
import { listDrafts } from '../../repositories/forms/draftRepository';
import { discardDraft } from '../../usecases/forms/discardDraft';
import { getBackupStatusQuery } from '../backup/useBackupStatus';
import { useDraftAutosave } from './useDraftAutosave';

const draft = buildTestDraft('tree');

async function renderAutosave(openServices, formDraft = draft) {
  const services = openServices ?? (await openTestServices());
  const queryClient = createQueryClient();
  const Providers = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <FormattingContext value={{ t: createI18n('en').t }}>
        <ServicesContext value={services}>
          <NoticeContext value={createNoticeStore()}>{children}</NoticeContext>
        </ServicesContext>
      </FormattingContext>
    </QueryClientProvider>
  );
  const { result, unmount } = renderHook(
    () => useDraftAutosave(() => formDraft),
    {
      wrapper: Providers,
    },
  );
  return { services, queryClient, unmount, autosave: result.current };
}

it('does not write the draft again for a GPS fix that arrives as the form ends', async () => {
  const { services, autosave } = await renderAutosave();
  autosave.recordChange(true);
  await discardDraft(services, draft.recordId);
  autosave.recordChange(false);
  await autosave.flushDraft();
  expect(await listDrafts(services.database)).toEqual([]);
});

it('keeps a change that was made during a failed save', async () => {
  const { services, autosave } = await renderAutosave();
  const failedSave = services.draftWriter.runAndDropWrites(
    draft.recordId,
    async () => {
      autosave.recordChange(true);
      throw new Error('SQLITE_FULL');
    },
  );
  await expect(failedSave).rejects.toThrow('SQLITE_FULL');
  await autosave.flushDraft();
  expect(await listDrafts(services.database)).toEqual([draft]);
});

it('writes the draft of a form that opens after the previous one has ended', async () => {
  const { services } = await renderAutosave();
  await discardDraft(services, draft.recordId);
  const { autosave } = await renderAutosave(services);
  autosave.recordChange(true);
  await autosave.flushDraft();
  expect(await listDrafts(services.database)).toEqual([draft]);
});

it('shows a kept draft with a photo as a change since the last backup', async () => {
  const services = await openTestServices();
  const photos = [await addTestPhoto(services)];
  const { queryClient, unmount, autosave } = await renderAutosave(services, {
    ...draft,
    photos,
  });
  const observer = new QueryObserver(
    queryClient,
    getBackupStatusQuery(services.database),
  );
  const unsubscribe = observer.subscribe(() => undefined);
  const waitForStatus = status =>
    waitFor(
      () => expect(observer.getCurrentResult().data).toMatchObject(status),
      { timeout: 30_000 },
    );
  await waitForStatus({ hasChanges: false });
  autosave.recordChange(true);
  unmount();
  await waitForStatus({ hasChanges: true });
  unsubscribe();
});
