import type { Collections } from '@/src/lib/data/collections';

const HISTORY = [
  [0.2, 'text', 'en-gu', 'Where is the station?', 'સ્ટેશન ક્યાં છે?'],
  [0.5, 'text', 'en-gu', 'How much is the ticket?', 'ટિકિટ કેટલાની છે?'],
  [0.8, 'voice', 'gu-en', 'મને પાણી જોઈએ છે.', 'I want water.'],
  [24, 'scan', 'en-gu', 'Please remove your shoes here', 'કૃપા કરીને તમારા બૂટ અહીં ઉતારો'],
  [24.5, 'text', 'gu-en', 'તમે કેમ છો?', 'How are you?'],
  [
    96,
    'text',
    'en-gu',
    'Take one tablet after dinner for 5 days.',
    '5 દિવસ રાત્રે જમ્યા પછી એક ગોળી લો.',
  ],
] as const;

const NOTES = [
  ['green', 'Where is the station?', 'Where is the station?\n\nસ્ટેશન ક્યાં છે?'],
  ['yellow', 'Market list', 'બટાકા, ડુંગળી, ટામેટાં, કોથમીર અને લીંબુ'],
  ['blue', 'At the clinic', 'I have a fever.\n\nમને તાવ છે.'],
  ['pink', 'કીર્તિ હૂંફ ટ્રુ', 'ખૂબ ખૂબ અભિનંદન!'],
  ['neutral', 'Words from class', 'although, borrow, receipt, schedule'],
] as const;

const FAVORITE_HEADWORDS = ['borrow', 'happy', 'journey', 'receipt', 'schedule', 'station'];

function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

export function createSampleData(): Partial<Collections> {
  return {
    history: HISTORY.map(([hoursAgo, inputMode, direction, sourceText, resultText], index) => ({
      id: `history-${index}`,
      sourceText,
      resultText,
      direction,
      inputMode,
      createdAt: getTimeHoursAgo(hoursAgo),
    })),
    notes: NOTES.map(([color, title, body], index) => ({
      id: `note-${index}`,
      title,
      body,
      color,
      createdAt: getTimeHoursAgo(index * 20),
      updatedAt: getTimeHoursAgo(index * 20),
    })),
    favorites: FAVORITE_HEADWORDS.map((headword, index) => ({
      id: `favorite-${index}`,
      headword,
      entryId: 0,
      addedAt: getTimeHoursAgo(index),
    })),
    recentLookups: ['journey', 'happy', 'receipt'].map((headword, index) => ({
      headword,
      viewedAt: getTimeHoursAgo(index),
    })),
  };
}
