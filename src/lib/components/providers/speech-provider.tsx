import { useAppState } from '@react-native-community/hooks';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '@/src/lib/hooks/use-services';
import { SpeechPlayerContext } from '@/src/lib/hooks/use-speech';
import { SpeechPlayer } from '@/src/lib/services/speech-player';

export function SpeechProvider({ children }: PropsWithChildren): ReactElement {
  const { speechSynthesizer } = useServices();
  const [player] = useState(() => new SpeechPlayer(speechSynthesizer));
  const isInBackground = useAppState() === 'background';

  // The user may have installed a voice in the system settings.
  useEffect(() => {
    if (!isInBackground) void player.refreshVoice();
  }, [player, isInBackground]);

  return <SpeechPlayerContext value={player}>{children}</SpeechPlayerContext>;
}
