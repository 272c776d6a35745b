import type { Scene, SceneContext } from '../scene';

const HOLD_DURATION_MS = 1000;

async function startRecording({ page, t, getControl }: SceneContext): Promise<void> {
  await getControl(t('voice.record')).hover();
  await page.mouse.down();
  await page.getByText(t('voice.listening')).waitFor();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

async function recordSpeech(context: SceneContext): Promise<void> {
  await startRecording(context);
  await context.page.mouse.up();
}

function createRecordedScene(name: string, switches: Scene['switches']): Scene {
  return { name, path: '/voice', switches, settings: { autoSpeak: false }, prepare: recordSpeech };
}

const scenes: Scene[] = [
  { name: 'voice-permission', path: '/voice', switches: { permissions: 'undetermined' } },
  { name: 'voice-denied', path: '/voice', switches: { permissions: 'denied' } },
  { name: 'voice-empty', path: '/voice' },
  {
    name: 'voice-too-short',
    path: '/voice',
    prepare: ({ t, getControl }) => getControl(t('voice.record')).click({ delay: 100 }),
  },
  { name: 'voice-recording', path: '/voice', prepare: startRecording },
  createRecordedScene('voice-transcribing', { api: 'timeout' }),
  createRecordedScene('voice-result', {}),
  createRecordedScene('voice-no-speech', { api: 'empty' }),
  createRecordedScene('voice-failed', { api: 'server-error' }),
  createRecordedScene('voice-busy', { api: 'busy' }),
  createRecordedScene('voice-offline', { network: 'offline' }),
  createRecordedScene('voice-no-model', { api: 'no-speech-model' }),
];

export default scenes;
