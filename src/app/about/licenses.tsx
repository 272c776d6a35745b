import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/src/lib/components/app-text';
import { CardList } from '@/src/lib/components/card-list';
import { Icon } from '@/src/lib/components/icon';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { Sheet } from '@/src/lib/components/sheet';
import { Touchable } from '@/src/lib/components/touchable';
import { loadLicenses, type License } from '@/src/lib/data/licenses';

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [licenses] = useState(loadLicenses);
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <Screen>
      <StackHeader title={t('about.licenses')} />
      <CardList
        items={licenses}
        getKey={(license) => license.packageName}
        renderItem={(license) => (
          <Touchable
            onPress={() => setOpenLicense(license)}
            className="flex-row items-center px-4 py-2.5"
          >
            <View className="flex-1">
              <AppText>{license.packageName}</AppText>
              <AppText variant="caption" color="muted">
                {license.identifier}
              </AppText>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        )}
      />
      {openLicense && (
        <Sheet onClose={() => setOpenLicense(null)}>
          <AppText role="heading" variant="heading">
            {openLicense.packageName}
          </AppText>
          <AppText variant="caption">{openLicense.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
