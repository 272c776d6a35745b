import about from './about.json';
import backup from './backup.json';
import common from './common.json';
import dictionary from './dictionary.json';
import history from './history.json';
import keyboard from './keyboard.json';
import learn from './learn.json';
import notes from './notes.json';
import practice from './practice.json';
import scan from './scan.json';
import settings from './settings.json';
import storage from './storage.json';
import tabs from './tabs.json';
import translate from './translate.json';
import voice from './voice.json';

export const GUJARATI_MESSAGES = {
  about,
  backup,
  common,
  dictionary,
  history,
  keyboard,
  learn,
  notes,
  practice,
  scan,
  settings,
  storage,
  tabs,
  translate,
  voice,
};
