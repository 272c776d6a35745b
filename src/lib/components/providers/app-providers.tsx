import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  createTranslateDraftStore,
  TranslateDraftContext,
} from '@/src/lib/hooks/use-translate-draft';
import { AppThemeProvider } from './app-theme-provider';
import { LanguageProvider } from './language-provider';
import { SheetProvider } from './sheet-provider';
import { SnackbarProvider } from './snackbar-provider';
import { SpeechProvider } from './speech-provider';
import { UserDataProvider } from './user-data-provider';

/** Retries would multiply the 15 s timeout, and a paused request would fire unasked later. */
const SINGLE_ATTEMPT = { retry: false, networkMode: 'always' } as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: SINGLE_ATTEMPT, mutations: SINGLE_ATTEMPT },
  });
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [draftStore] = useState(createTranslateDraftStore);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <UserDataProvider>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider>
            <AppThemeProvider>
              <SpeechProvider>
                <SnackbarProvider>
                  <TranslateDraftContext value={draftStore}>
                    {/* Sheets render here, so they see only the contexts above this line. */}
                    <SheetProvider>{children}</SheetProvider>
                  </TranslateDraftContext>
                </SnackbarProvider>
              </SpeechProvider>
            </AppThemeProvider>
          </LanguageProvider>
        </QueryClientProvider>
      </UserDataProvider>
    </GestureHandlerRootView>
  );
}
