import type { Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'history', path: '/history' },
  { name: 'history-empty', path: '/history', switches: { data: 'empty' } },
  {
    name: 'history-clear',
    path: '/history',
    prepare: ({ t, getControl }) => getControl(t('history.clearAll')).click(),
  },
  {
    name: 'history-no-matches',
    path: '/history',
    prepare: ({ t, getControl }) => getControl(t('history.search')).fill('zebra'),
  },
  { name: 'notes', path: '/notes' },
  { name: 'notes-empty', path: '/notes', switches: { data: 'empty' } },
  { name: 'notes-editor', path: '/note/note-3' },
  {
    name: 'notes-save-failed',
    path: '/note/new',
    switches: { data: 'full-disk' },
    prepare: ({ t, getControl }) => getControl(t('notes.title')).fill('Bus times'),
  },
];

export default scenes;
