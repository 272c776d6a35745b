import { useEffect, useState, type ReactElement } from 'react';
import { usePathname } from 'expo-router';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PALETTES } from '@/src/lib/theme/palette';
import { createTextStyle } from '@/src/lib/theme/typography';
import { getDevServerUrl } from './server-url';

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 6,
    right: 12,
    borderRadius: 12,
    paddingHorizontal: 10,
    paddingVertical: 2,
    backgroundColor: PALETTES.light['warning-soft'],
    pointerEvents: 'none',
  },
  text: { ...createTextStyle(12), color: PALETTES.light.warning, textAlign: 'center' },
});

async function fetchSpeechEngineName(): Promise<string> {
  const response = await fetch(`${getDevServerUrl()}/health`);
  return ((await response.json()) as { engines: { speech: string } }).engines.speech;
}

/** Labels the Voice screen while its transcript comes from the fake API or the sample recogniser. */
export function SampleTranscriptNotice({ isFakeApi }: { isFakeApi: boolean }): ReactElement | null {
  const isVoiceScreen = usePathname() === '/voice';
  // The label stays until the server names another engine, also if /health cannot be reached.
  const [engineName, setEngineName] = useState('sample');

  useEffect(() => {
    if (isVoiceScreen && !isFakeApi) fetchSpeechEngineName().then(setEngineName, () => undefined);
  }, [isVoiceScreen, isFakeApi]);

  if (!isVoiceScreen || (!isFakeApi && engineName !== 'sample')) return null;
  return (
    <View style={styles.notice}>
      <Text style={styles.text}>{'The transcript is a sample,\nnot your speech'}</Text>
    </View>
  );
}
