import type { Scene, SceneContext } from '../scene';

const SENTENCE = 'Where is the station?';

function translateText(text: string) {
  return async ({ t, getControl }: SceneContext): Promise<void> => {
    await getControl(t('translate.inputLabel')).fill(text);
    await getControl(t('translate.translate')).click();
  };
}

const scenes: Scene[] = [
  { name: 'translate-empty', path: '/' },
  { name: 'translate-result', path: '/', prepare: translateText(SENTENCE) },
  {
    name: 'translate-rough',
    path: '/',
    switches: { api: 'approximate' },
    settings: { lastDirection: 'gu-en' },
    prepare: translateText('કીર્તિ હૂંફ ટ્રુ 25'),
  },
  {
    name: 'translate-loading',
    path: '/',
    switches: { api: 'timeout' },
    prepare: translateText(SENTENCE),
  },
  {
    name: 'translate-failed',
    path: '/',
    switches: { api: 'server-error' },
    prepare: translateText(SENTENCE),
  },
  {
    name: 'translate-busy',
    path: '/',
    switches: { api: 'busy' },
    prepare: translateText('તમે કેમ છો?'),
  },
  {
    name: 'translate-offline',
    path: '/',
    switches: { network: 'offline' },
    prepare: translateText(SENTENCE),
  },
  {
    name: 'translate-offline-word',
    path: '/',
    switches: { network: 'offline' },
    prepare: translateText('water'),
  },
  {
    name: 'translate-too-long',
    path: '/',
    prepare: ({ t, getControl }) =>
      getControl(t('translate.inputLabel')).fill(`${SENTENCE} `.repeat(230)),
  },
  {
    name: 'translate-save-to-note',
    path: '/',
    async prepare(context) {
      await translateText(SENTENCE)(context);
      await context.getControl(context.t('notes.saveToNote')).click();
      // A click during the sheet's animation would scroll the page to reach the swatch.
      await context.page.waitForTimeout(1000);
      await context.getControl(context.t('notes.colors.green')).click();
    },
  },
];

export default scenes;
