import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { ListRow } from '../../components/ListSection';

export function CsvSettings() {
  const navigation = useNavigation();
  return (
    <>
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
    </>
  );
}
