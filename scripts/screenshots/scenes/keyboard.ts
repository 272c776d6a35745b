import type { Scene, SceneContext } from '../scene';

const MESSAGE = 'mane tav che, 500mg lidhi. kale doctor pase jaish';

function typeLine(line: string) {
  return async ({ t, getControl }: SceneContext): Promise<void> => {
    await getControl(t('keyboard.toggle')).click();
    await getControl(t('keyboard.line')).pressSequentially(line);
  };
}

function enterMessage({ t, getControl }: SceneContext): Promise<void> {
  return getControl(t('translate.inputLabel')).fill(MESSAGE);
}

const scenes: Scene[] = [
  { name: 'keyboard-empty', path: '/', prepare: typeLine('') },
  {
    name: 'keyboard-typing',
    path: '/',
    switches: { api: 'server' },
    prepare: typeLine('tame kem cho'),
  },
  {
    name: 'keyboard-help',
    path: '/',
    async prepare(context) {
      await typeLine('')(context);
      await context.getControl(context.t('keyboard.help')).click();
    },
  },
  { name: 'keyboard-note', path: '/note/new', prepare: typeLine('kale dudh ane shakbhaji') },
  { name: 'keyboard-conversion-offer', path: '/', prepare: enterMessage },
  {
    name: 'keyboard-conversion',
    path: '/',
    async prepare(context) {
      await enterMessage(context);
      await context.getControl(context.t('keyboard.convert')).click();
    },
  },
  {
    name: 'keyboard-dictionary',
    path: '/dictionary',
    prepare: ({ t, getControl }) => getControl(t('dictionary.search')).fill('pani'),
  },
];

export default scenes;
