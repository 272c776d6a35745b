import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { advanceTime, press } from './render-app';

export function getRecordButton() {
  return screen.getByRole('button', { name: /^(Record Gujarati|Stop recording)$/ });
}

export async function pressRecordButton(durationMs: number) {
  fireEvent(getRecordButton(), 'pressIn');
  await advanceTime(durationMs);
}

export async function releaseRecordButton() {
  fireEvent(getRecordButton(), 'pressOut');
  await advanceTime();
}

export async function recordSpeech(durationMs = 2000) {
  await pressRecordButton(durationMs);
  await releaseRecordButton();
}

export async function scanGalleryPhoto() {
  await press('Gallery');
  await press('Translate photo');
}

/** Sends the app to each of `states` in turn. */
export async function changeAppState(...states: string[]) {
  for (const state of states) {
    const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
    act(() => subscriptions.forEach(([event, listener]) => event === 'change' && listener(state)));
    await advanceTime();
  }
}
