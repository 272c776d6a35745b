import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppRoot } from '@/src/app-root';
import { applySwitches } from './apply-switches';
import { createDevServices } from './create-dev-services';
import { SampleTranscriptNotice } from './sample-transcript-notice';
import { SwitchPanel } from './switch-panel';
import { IS_FAKE_API_DEFAULT, switchStore } from './switches';

const devServices = createDevServices();

export function DevRoot(): ReactElement {
  const switches = useStore(switchStore);
  const services = useMemo(() => applySwitches(devServices, switches), [switches]);
  return (
    <>
      {/* The app reads its store and its voices once, so changing either restarts it. */}
      <AppRoot key={`${switches.data} ${switches.voices}`} services={services} />
      <SampleTranscriptNotice isFakeApi={switches.api !== 'server'} />
      {IS_FAKE_API_DEFAULT && <SwitchPanel />}
    </>
  );
}
