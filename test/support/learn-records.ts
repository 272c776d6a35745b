export function createReview(headword: string, fields = {}) {
  return {
    headword,
    pos: 'noun',
    stability: 5,
    difficulty: 5,
    direction: 'en-gu',
    reviewedAt: '2026-01-01T00:00:00.000Z',
    reviewDate: '2026-01-01',
    dueDate: '2026-01-06',
    ...fields,
  };
}

export function createActivity(date: string, fields = {}) {
  return { date, learnedCount: 0, answerCount: 1, correctCount: 1, ...fields };
}

export function createLearnProgress(words: { id: number }[]) {
  return words.map(({ id }) => ({
    vocabWordId: id,
    learned: true,
    learnedAt: '2026-01-01T00:00:00.000Z',
  }));
}
