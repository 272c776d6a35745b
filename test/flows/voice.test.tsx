import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { FAKE_DELAY_MS, FAKE_TRANSCRIPT } from '@/dev/fakes/fake-translator-api';
import { ApiError } from '@/src/lib/services/translator-api';
import {
  changeAppState,
  getRecordButton,
  pressRecordButton,
  recordSpeech,
  releaseRecordButton,
} from '../support/capture-actions';
import { createFakeServices } from '../support/fake-services';
import { createSettings } from '../support/records';
import { advanceTime, press, readStored, renderApp } from '../support/render-app';

const RESULT_TEXT = 'I want water.';

async function openVoice(services = createFakeServices()) {
  await renderApp(services, '/voice');
  return services;
}

function openVoiceWithPermission(status: string) {
  const services = createFakeServices();
  services.permissions.statuses.microphone = status;
  return openVoice(services);
}

describe('permission', () => {
  test('the microphone is requested before the first hold', async () => {
    const services = await openVoiceWithPermission('undetermined');
    expect(services.permissions.request).not.toHaveBeenCalled();

    await press('Allow microphone');

    expect(getRecordButton()).toBeOnTheScreen();
    expect(services.audioRecorder.start).not.toHaveBeenCalled();
  });

  test('refusing the prompt leads to Open settings', async () => {
    const services = await openVoiceWithPermission('undetermined');
    services.permissions.promptResult = 'blocked';

    await press('Allow microphone');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Allow microphone' })).toBeNull();
  });

  test('it is checked again on return from the system settings', async () => {
    const services = await openVoiceWithPermission('blocked');

    services.permissions.statuses.microphone = 'granted';
    await changeAppState('background', 'active');

    expect(getRecordButton()).toBeOnTheScreen();
  });

  test('a failure to open the system settings is shown', async () => {
    const services = await openVoiceWithPermission('blocked');
    services.permissions.openSettings.mockRejectedValueOnce(new Error('No activity found'));

    await press('Open settings');

    expect(screen.getByText(/Couldn't open settings/)).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('a hold plays haptic feedback once', async () => {
    const services = await openVoice();

    await pressRecordButton(3050);

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('a hold shows its duration and input level', async () => {
    await openVoice();

    await pressRecordButton(3050);

    expect(screen.getByText('0:03 / 1:00')).toBeOnTheScreen();
    const bars = screen.getAllByTestId('level-bar', { includeHiddenElements: true });
    expect(bars.at(-1)).toHaveStyle({ height: 40 });
  });

  test('a release while the recorder prepares uploads nothing, and the next hold works', async () => {
    const services = await openVoice();
    services.audioRecorder.startDelayMs = 300;

    await recordSpeech(80);
    await advanceTime(300);
    expect(screen.getByText('Hold to speak')).toBeOnTheScreen();
    expect(services.translatorApi.transcribe).not.toHaveBeenCalled();

    await recordSpeech(2000);
    expect(services.translatorApi.transcribe).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Hold to speak')).toBeNull();
  });

  test('an accidental tap keeps the previous result', async () => {
    await openVoice();
    await recordSpeech();

    await recordSpeech(100);

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });

  test('at 60 s it submits once, also if the button is released later', async () => {
    const services = await openVoice();

    await pressRecordButton(61_000);
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();

    await releaseRecordButton();
    expect(services.translatorApi.transcribe).toHaveBeenCalledTimes(1);
  });

  test.each(['accessibilityTap', 'accessibilityAction'])(
    'a screen reader starts and stops it with %s',
    async (eventName) => {
      await openVoice();

      fireEvent(screen.getByRole('button', { name: 'Record Gujarati' }), eventName);
      await advanceTime(2000);
      fireEvent(screen.getByRole('button', { name: 'Stop recording' }), eventName);
      await advanceTime();

      expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    },
  );

  test('going to the background submits it, and speaks nothing there', async () => {
    const services = await openVoice();
    await pressRecordButton(2000);

    await changeAppState('background');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(services.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  test('leaving the screen frees the microphone and discards the audio', async () => {
    const services = await openVoice();
    await pressRecordButton(2000);

    await press('Back');

    expect(services.audioRecorder.isInUse).toBe(false);
    expect(services.temporaryFiles.uris.size).toBe(0);
    expect(services.translatorApi.transcribe).not.toHaveBeenCalled();
  });

  test('a microphone that does not start is reported', async () => {
    const services = await openVoice();
    services.audioRecorder.start.mockRejectedValueOnce(new Error('start failed'));

    await recordSpeech();

    expect(screen.getByText(/Couldn't record/)).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('its transcript is shown', async () => {
    await openVoice();

    await recordSpeech();

    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('it is saved as voice History', async () => {
    const services = await openVoice();

    await recordSpeech();

    expect(await readStored(services, 'history')).toMatchObject([
      {
        sourceText: FAKE_TRANSCRIPT,
        resultText: RESULT_TEXT,
        direction: 'gu-en',
        inputMode: 'voice',
      },
    ]);
  });

  test('its audio file is deleted', async () => {
    const services = await openVoice();

    await recordSpeech();

    expect(services.temporaryFiles.uris.size).toBe(0);
  });

  test.each([
    [true, [RESULT_TEXT]],
    [false, []],
  ])('with autoSpeak %s, the spoken texts are %j', async (autoSpeak, expectedTexts) => {
    const services = await openVoice(
      createFakeServices({ settings: createSettings({ autoSpeak }) }),
    );

    await recordSpeech();

    expect(services.speechSynthesizer.speak.mock.calls.map(([text]) => text)).toEqual(
      expectedTexts,
    );
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('with autoSpeak %s, a screen reader announces it %i times', async (autoSpeak, count) => {
    await openVoice(createFakeServices({ settings: createSettings({ autoSpeak }) }));
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await recordSpeech();

    expect(announce.mock.calls.filter(([text]) => text === RESULT_TEXT)).toHaveLength(count);
  });

  test('a result that arrives during the next hold is not spoken into the microphone', async () => {
    const services = await openVoice();
    services.apiMode = 'delay';
    await recordSpeech();

    await pressRecordButton(3 * FAKE_DELAY_MS);

    expect(await readStored(services, 'history')).toHaveLength(1);
    expect(services.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  test('Open in Translate fills both fields without a new request', async () => {
    const services = await openVoice();
    await recordSpeech();

    await press('Open in Translate');
    await advanceTime(2000);

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(FAKE_TRANSCRIPT);
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(services.translatorApi.translate).toHaveBeenCalledTimes(1);
  });

  test('an approximate result is labelled', async () => {
    const services = await openVoice();
    services.apiMode = 'approximate';

    await recordSpeech();

    expect(screen.getByText('Rough translation')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test.each([
    ['empty', "Didn't catch that"],
    ['busy', 'Busy, try again shortly'],
    ['server-error', /Couldn't turn your recording into text/],
    ['no-speech-model', /isn't set up for speech/],
  ])('API mode %s shows its message and writes no History', async (apiMode, message) => {
    const services = await openVoice();
    services.apiMode = apiMode;

    await recordSpeech();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStored(services, 'history')).toEqual([]);
  });

  test('an upload shows progress until it times out after 60 s', async () => {
    const services = await openVoice();
    services.apiMode = 'timeout';
    await recordSpeech();

    await advanceTime(59_000);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(1100);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('Retry sends the same recording', async () => {
    const services = await openVoice();
    services.apiMode = 'server-error';
    await recordSpeech();
    const [uri] = services.temporaryFiles.uris;

    services.apiMode = 'success';
    await press('Retry');

    expect(services.translatorApi.transcribe).toHaveBeenNthCalledWith(2, uri, expect.anything());
    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });

  test('the transcript stays if only the translation fails', async () => {
    const services = await openVoice();
    services.translatorApi.translate.mockRejectedValueOnce(new ApiError('failed'));
    await recordSpeech();
    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
    expect(screen.getByText('Translation failed — Retry')).toBeOnTheScreen();

    await press('Retry');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
    expect(services.translatorApi.transcribe).toHaveBeenCalledTimes(1);
  });

  test('offline, it shows a banner and sends nothing until Retry', async () => {
    const services = await openVoice();
    act(() => services.connectivity.setOnline(false));
    await recordSpeech();
    expect(screen.getByText("You're offline. Voice needs internet.")).toBeOnTheScreen();
    expect(services.translatorApi.transcribe).not.toHaveBeenCalled();

    act(() => services.connectivity.setOnline(true));
    await press('Retry');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  });
});
