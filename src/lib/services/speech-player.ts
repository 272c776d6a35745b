import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SpeechSynthesizer, Voice } from './services';

const PREFERRED_LANGUAGES = ['en-in', 'en-gb', 'en-us'];
/** The speech engine can list no voices while it starts. */
const VOICE_RECHECK_DELAYS_MS = [500, 1500, 3000];

export interface SpeechState {
  /** Undefined until the voice list has been checked; null if it has no on-board English voice. */
  voice: Voice | null | undefined;
  speakingText: string | null;
}

function chooseEnglishVoice(voices: Voice[]): Voice | undefined {
  const candidates = voices.filter(
    (voice) => /^eng?(?![a-z])/i.test(voice.language) && !voice.identifier.endsWith('-network'),
  );
  const preferredVoices = PREFERRED_LANGUAGES.flatMap((language) =>
    candidates.filter((voice) => voice.language.toLowerCase().replace('_', '-') === language),
  );
  return preferredVoices[0] ?? candidates[0];
}

/** Splits `text` into parts of at most `maxLength`, at sentence ends where it can, else at spaces. */
export function splitUtterances(text: string, maxLength: number): string[] {
  const utterances: string[] = [];
  let remainingText = text;
  while (remainingText.length > maxLength) {
    const prefix = remainingText.slice(0, maxLength);
    const utterance =
      /^.*(?:[.!?]\s|\n)/s.exec(prefix)?.[0] ?? /^.*\s/s.exec(prefix)?.[0] ?? prefix;
    utterances.push(utterance);
    remainingText = remainingText.slice(utterance.length);
  }
  return [...utterances, remainingText];
}

/** Reads English text of any length aloud, one text at a time. */
export class SpeechPlayer {
  readonly store: StoreApi<SpeechState> = createStore<SpeechState>(() => ({
    voice: undefined,
    speakingText: null,
  }));

  private playbackId = 0;

  constructor(private readonly synthesizer: SpeechSynthesizer) {}

  async refreshVoice(): Promise<Voice | null> {
    let voice = await this.findVoice();
    for (const delayMs of VOICE_RECHECK_DELAYS_MS) {
      if (voice) break;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      voice = await this.findVoice();
    }
    this.store.setState({ voice: voice ?? null });
    return voice ?? null;
  }

  /** Stops any other text, and resolves when `text` has ended or been stopped. */
  async speak(text: string, rate: number): Promise<void> {
    const playbackId = ++this.playbackId;
    this.store.setState({ speakingText: text });
    try {
      await this.synthesizer.stop();
      const voice = this.store.getState().voice ?? (await this.refreshVoice());
      if (!voice) throw new Error('No on-board English voice is installed');
      for (const utterance of splitUtterances(text, this.synthesizer.maxInputLength)) {
        if (playbackId !== this.playbackId) return;
        await this.synthesizer.speak(utterance, voice, rate);
      }
    } finally {
      if (playbackId === this.playbackId) this.store.setState({ speakingText: null });
    }
  }

  async stop(): Promise<void> {
    this.playbackId += 1;
    this.store.setState({ speakingText: null });
    await this.synthesizer.stop();
  }

  private async findVoice(): Promise<Voice | undefined> {
    return chooseEnglishVoice(await this.synthesizer.listVoices().catch(() => []));
  }
}
