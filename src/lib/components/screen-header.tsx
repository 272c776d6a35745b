import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { navigateBack } from './navigation';

/** The header of a tab. `children` are its actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1">
      <AppText role="heading" variant="title" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
}

/** The header of a screen above the tabs. `children` are its actions. */
export function StackHeader({
  title,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />
      <View className="flex-1 px-1">
        {title !== undefined && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
