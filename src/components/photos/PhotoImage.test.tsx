import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { Image } from 'react-native';
import { loadNodeSkia } from '../../../test/adapters/photos/loadNodeSkia';
import { openTestServices } from '../../../test/support/openTestServices';
import { addTestPhoto } from '../../../test/support/recordFixtures';
import { createTestImage } from '../../../test/support/testImages';
import { convertUriToPath } from '../../adapters/paths';
import { createQueryClient } from '../../context/createQueryClient';
import { ServicesContext } from '../../context/ServicesContext';
import { FormattingContext } from '../../context/PreferencesContext';
import { createI18n } from '../../i18n/createI18n';
import { PhotoThumbnail } from './PhotoImage';

let services;
let queryClient;
const formatContext = { t: createI18n('en').t };

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <FormattingContext value={formatContext}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </FormattingContext>
    </QueryClientProvider>
  );
}

async function addImage() {
  return (
    await addTestPhoto(
      services,
      await createTestImage({ width: 40, height: 40 }),
    )
  ).id;
}

const getImageProps = () => screen.UNSAFE_getByType(Image).props;
const expectShownPath = path =>
  waitFor(() =>
    expect(convertUriToPath(getImageProps().source.uri)).toBe(path),
  );

beforeAll(loadNodeSkia);

beforeEach(async () => {
  jest.useFakeTimers();
  services = await openTestServices();
  queryClient = createQueryClient();
});

it('never shows the previous photo in a recycled row', async () => {
  const [firstId, secondId] = [await addImage(), await addImage()];
  render(<PhotoThumbnail photoId={firstId} size={56} />, {
    wrapper: Providers,
  });
  await expectShownPath(services.fileStore.getThumbnailPath(firstId));

  screen.rerender(<PhotoThumbnail photoId={secondId} size={56} />);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  await expectShownPath(services.fileStore.getThumbnailPath(secondId));
});

it('replaces an undecodable thumbnail with the photo, and that with the placeholder', async () => {
  const photoId = await addImage();
  const thumbnailPath = services.fileStore.getThumbnailPath(photoId);
  render(<PhotoThumbnail photoId={photoId} size={56} />, {
    wrapper: Providers,
  });
  await expectShownPath(thumbnailPath);

  await act(getImageProps().onError);
  await expectShownPath(services.fileStore.getFilePath('photo', photoId));
  expect(existsSync(thumbnailPath)).toBe(false);

  await act(getImageProps().onError);
  expect(await screen.findByTestId('photo-placeholder')).toBeOnTheScreen();
});
