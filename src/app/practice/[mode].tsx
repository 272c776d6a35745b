import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Session } from '@/src/lib/components/practice/session';
import { Screen } from '@/src/lib/components/screen';

export default function SessionScreen(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode: string }>();
  const [restartCount, setRestartCount] = useState(0);
  return (
    <Screen>
      <Session
        key={`${mode} ${restartCount}`}
        mode={mode}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </Screen>
  );
}
