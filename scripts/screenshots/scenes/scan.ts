import { MAX_TEXT_LENGTH } from '@/common/api/contract';
import { renderSignPhoto } from '../../support/render-sign-photo';
import type { Scene, SceneContext } from '../scene';

async function dragEdge(context: SceneContext, label: string, offsetY: number): Promise<void> {
  const { mouse } = context.page;
  const box = await context.getControl(label).boundingBox();
  if (!box) throw new Error(`The handle "${label}" is not visible`);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + offsetY, { steps: 4 });
  await mouse.up();
}

async function cropPhoto(context: SceneContext): Promise<void> {
  const { page, t, getControl } = context;
  const buffer = await renderSignPhoto(['Please remove', 'your shoes here']);
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(t('scan.gallery')).click();
  await (await fileChooser).setFiles({ name: 'sign.jpg', mimeType: 'image/jpeg', buffer });
  await dragEdge(context, t('scan.edges.top'), 40);
  await dragEdge(context, t('scan.edges.bottom'), -40);
}

async function readPhoto(context: SceneContext): Promise<void> {
  await cropPhoto(context);
  await context.getControl(context.t('scan.translatePhoto')).click();
  await context.page.getByTestId('scan-sheet').waitFor();
}

async function editText(context: SceneContext, text: string): Promise<void> {
  await readPhoto(context);
  await context.getControl(context.t('scan.edit')).click();
  await context.getControl(context.t('scan.editLabel')).fill(text);
}

function createReadScene(name: string, switches: Scene['switches']): Scene {
  return { name, path: '/scan', switches, prepare: readPhoto };
}

const scenes: Scene[] = [
  { name: 'scan-permission', path: '/scan', switches: { permissions: 'undetermined' } },
  {
    name: 'scan-denied',
    path: '/scan',
    switches: { permissions: 'denied' },
    prepare: ({ t, getControl }) => getControl(t('scan.gallery')).click(),
  },
  {
    name: 'scan-camera',
    path: '/scan',
    switches: { network: 'offline' },
    prepare: ({ t, getControl }) => getControl(t('scan.torch')).click(),
  },
  { name: 'scan-crop', path: '/scan', prepare: cropPhoto },
  {
    name: 'scan-rotated',
    path: '/scan',
    async prepare(context) {
      await cropPhoto(context);
      await context.getControl(context.t('scan.rotate')).click();
    },
  },
  createReadScene('scan-reading', { api: 'timeout' }),
  createReadScene('scan-result', {}),
  createReadScene('scan-no-text', { api: 'empty' }),
  createReadScene('scan-failed', { api: 'server-error' }),
  createReadScene('scan-busy', { api: 'busy' }),
  createReadScene('scan-offline', { network: 'offline' }),
  {
    name: 'scan-edit-too-long',
    path: '/scan',
    prepare: (context) => editText(context, 'Shoes '.repeat(MAX_TEXT_LENGTH / 5)),
  },
  {
    name: 'scan-long-text',
    path: '/scan',
    async prepare(context) {
      await editText(context, 'Please remove your shoes here. '.repeat(12));
      await context.getControl(context.t('scan.translateAgain')).click();
    },
  },
];

export default scenes;
