import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BackupRecords } from '@/src/lib/data/backup/backup-file';
import { AppText } from '../app-text';
import { Icon } from '../icon';

export function RecordCounts({ records }: { records: BackupRecords }): ReactElement {
  const { t } = useTranslation();
  const learnedCount = records.learnProgress?.filter((progress) => progress.learned).length;
  const rows = [
    { name: 'history', icon: 'history', count: records.history?.length },
    { name: 'notes', icon: 'note-text-outline', count: records.notes?.length },
    { name: 'favorites', icon: 'star-outline', count: records.favorites?.length },
    { name: 'learned', icon: 'school-outline', count: learnedCount },
  ] as const;

  return (
    <View className="gap-1.5">
      {rows.map(
        ({ name, icon, count }) =>
          count !== undefined && (
            <View key={name} className="flex-row items-center gap-3">
              <Icon name={icon} size={22} color="accent" />
              <AppText weight="medium" className="flex-1">
                {t(`backup.counts.${name}`, { count })}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}
