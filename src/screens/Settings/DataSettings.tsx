import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ListRow, ListSection } from '../../components/ListSection';

export function DataSettings() {
  const navigation = useNavigation();
  return (
    <ListSection title="Your data">
      <ListRow
        title="Import CSV"
        subtitle="Bring history from another app"
        icon={FileDown}
        onPress={() => navigation.navigate('CsvImport')}
      />
      <ListRow
        title="Export CSV"
        subtitle="Your entries, for any spreadsheet"
        icon={FileUp}
        onPress={() => navigation.navigate('CsvExport')}
      />
      <ListRow
        title="Backups"
        icon={DatabaseBackup}
        onPress={() => navigation.navigate('Backups')}
      />
      <ListRow
        title="Recently deleted"
        icon={Trash2}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListSection>
  );
}
