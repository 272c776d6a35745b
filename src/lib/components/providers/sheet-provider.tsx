import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { RegisterSheetContext } from '../sheet';

/** Renders sheets above `children`, which a screen reader cannot reach while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would move the native stack to another parent as `aria-hidden` changes. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
