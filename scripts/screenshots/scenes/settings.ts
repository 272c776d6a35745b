import type { Scene, SceneContext } from '../scene';

const EMPTY_BACKUP = {
  format: 'translator-backup',
  version: 1,
  exportedAt: '2026-11-08T10:00:00Z',
  history: [],
  notes: [],
  favorites: [],
};

function importFile(content: object) {
  return async ({ page, t }: SceneContext): Promise<void> => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByText(t('backup.importDescription')).click();
    const buffer = Buffer.from(JSON.stringify(content));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  };
}

const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-language',
    path: '/settings',
    prepare: ({ page, t }) => page.getByText(t('settings.language')).click(),
  },
  { name: 'backup', path: '/backup' },
  { name: 'backup-import', path: '/backup', prepare: importFile(EMPTY_BACKUP) },
  { name: 'backup-unsupported', path: '/backup', prepare: importFile({ format: 'other' }) },
  {
    name: 'backup-clear',
    path: '/backup',
    prepare: ({ page, t }) => page.getByText(t('backup.clear')).click(),
  },
  { name: 'about', path: '/about' },
  { name: 'about-licenses', path: '/about/licenses' },
];

export default scenes;
