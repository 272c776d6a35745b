import { act, screen } from 'expo-router/testing-library';
import { FAKE_DELAY_MS, FAKE_EXTRACTED_TEXT } from '@/dev/fakes/fake-translator-api';
import { ApiError } from '@/src/lib/services/translator-api';
import { scanGalleryPhoto } from '../support/capture-actions';
import { createFakeServices } from '../support/fake-services';
import { advanceTime, press, readStored, renderApp, typeText } from '../support/render-app';

const RESULT_TEXT = 'કૃપા કરીને તમારા બૂટ અહીં ઉતારો';

async function scanPhoto({ text = '', apiMode = 'success', services = createFakeServices() } = {}) {
  services.apiMode = apiMode;
  if (text !== '') services.translatorApi.extractText.mockResolvedValueOnce({ text });
  await renderApp(services, '/scan');
  await scanGalleryPhoto();
  return services;
}

function getTranslateRequests(services) {
  return services.translatorApi.translate.mock.calls.map(([request]) => request);
}

async function editText(text: string) {
  await press('Edit');
  await typeText('Text from the photo', text);
}

describe('result', () => {
  test('it is saved as scan History', async () => {
    const services = await scanPhoto();

    expect(await readStored(services, 'history')).toMatchObject([
      { sourceText: FAKE_EXTRACTED_TEXT, resultText: RESULT_TEXT, inputMode: 'scan' },
    ]);
  });

  test('wrapped lines are translated as one sentence', async () => {
    const services = await scanPhoto({ text: 'Plants make their\nfood by photo-\nsynthesis.' });

    expect(getTranslateRequests(services)).toEqual([
      { text: 'Plants make their food by photosynthesis.', direction: 'en-gu' },
    ]);
  });

  test('Gujarati print is translated to English', async () => {
    await scanPhoto({ text: 'સ્ટેશન ક્યાં છે?' });

    expect(screen.getByText('ગુજરાતી · detected')).toBeOnTheScreen();
    expect(screen.getByText('Where is the station?')).toBeOnTheScreen();
  });

  test('a switched direction also applies after an edit', async () => {
    const services = await scanPhoto();

    await press('Translate from Gujarati');
    await editText('Shoes');
    await press('Translate again');

    expect(getTranslateRequests(services).slice(1)).toEqual([
      { text: FAKE_EXTRACTED_TEXT, direction: 'gu-en' },
      { text: 'Shoes', direction: 'gu-en' },
    ]);
  });

  test('Copy, Share and Save to note use the translation', async () => {
    const services = await scanPhoto();

    for (const name of ['Copy', 'Share', 'Save to note']) await press(name);

    expect(services.clipboard.writeText).toHaveBeenCalledWith(RESULT_TEXT);
    expect(services.textSharer.shareText).toHaveBeenCalledWith(RESULT_TEXT);
    expect(await readStored(services, 'notes')).toMatchObject([
      { body: `${FAKE_EXTRACTED_TEXT}\n\n${RESULT_TEXT}` },
    ]);
  });

  test('Send to Translate fills both fields without a new request', async () => {
    const services = await scanPhoto();

    await press('Send to Translate');
    await advanceTime(2000);

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(FAKE_EXTRACTED_TEXT);
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(getTranslateRequests(services)).toHaveLength(1);
  });

  test('long text is collapsed until Show all', async () => {
    const text = 'Please wait here. '.repeat(20).trim();
    await scanPhoto({ text });
    expect(screen.getByText(text)).toHaveProp('numberOfLines', 3);

    await press('Show all');

    expect(screen.getByText(text)).not.toHaveProp('numberOfLines', 3);
  });
});

describe('edit', () => {
  test('the corrected text is translated again', async () => {
    await scanPhoto();

    await editText('Where is the station?');
    await press('Translate again');

    expect(screen.getByText('સ્ટેશન ક્યાં છે?')).toBeOnTheScreen();
  });

  test('Back asks before it discards a change', async () => {
    await scanPhoto();
    await editText('Changed');

    await press('Back');
    await press('Cancel');
    expect(screen.getByLabelText('Text from the photo')).toHaveDisplayValue('Changed');

    await press('Back');
    await press('Discard');
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });

  test('blank text cannot be submitted', async () => {
    await scanPhoto();

    await editText(' \n');

    expect(screen.getByRole('button', { name: 'Translate again' })).toBeDisabled();
  });

  test('text over 5,000 characters is kept whole and is not translated', async () => {
    const text = 'a'.repeat(5003);
    const services = await scanPhoto({ text });
    expect(screen.getByText('Too long to translate. Remove 3 characters.')).toBeOnTheScreen();
    expect(getTranslateRequests(services)).toEqual([]);

    await press('Edit');

    expect(screen.getByLabelText('Text from the photo')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Translate again' })).toBeDisabled();
  });
});

describe('errors', () => {
  test.each([
    ['empty', 'No text detected — try better light or crop closer'],
    ['busy', 'Busy, try again shortly'],
    ['server-error', /Couldn't read the photo/],
  ])('API mode %s shows its message and writes no History', async (apiMode, message) => {
    const services = await scanPhoto({ apiMode });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStored(services, 'history')).toEqual([]);
  });

  test('Crop closer reads the same photo again', async () => {
    const services = await scanPhoto({ text: ' \n' });

    await press('Crop closer');
    await press('Translate photo');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('Retry sends the same image', async () => {
    const services = await scanPhoto({ apiMode: 'server-error' });

    services.apiMode = 'success';
    await press('Retry');

    const [firstUri, secondUri] = services.translatorApi.extractText.mock.calls.map(([uri]) => uri);
    expect(secondUri).toBe(firstUri);
    expect(services.temporaryFiles.uris).toContain(secondUri);
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });

  test('the extracted text stays if only the translation fails', async () => {
    const services = createFakeServices();
    services.translatorApi.translate.mockRejectedValueOnce(new ApiError('failed'));
    await scanPhoto({ services });
    expect(screen.getByText(FAKE_EXTRACTED_TEXT)).toBeOnTheScreen();

    await press('Retry');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(services.translatorApi.extractText).toHaveBeenCalledTimes(1);
  });

  test('going back while the text is read cancels the request', async () => {
    const services = await scanPhoto({ apiMode: 'delay' });
    expect(screen.getByRole('progressbar', { name: 'Reading the text…' })).toBeOnTheScreen();

    await press('Back');
    await advanceTime(3 * FAKE_DELAY_MS);

    expect(services.translatorApi.extractText.mock.lastCall[1].aborted).toBe(true);
    expect(getTranslateRequests(services)).toEqual([]);
  });

  test('offline, it shows a banner and sends nothing until Retry', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await scanPhoto({ services });
    expect(screen.getByText("You're offline. Scan needs internet.")).toBeOnTheScreen();
    expect(services.translatorApi.extractText).not.toHaveBeenCalled();

    act(() => services.connectivity.setOnline(true));
    await press('Retry');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });
});
