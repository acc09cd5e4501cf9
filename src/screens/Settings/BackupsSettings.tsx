import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { ListRow } from '../../components/ListSection';

export function BackupsSettings() {
  const navigation = useNavigation();
  return (
    <ListRow title="Backups" icon={DatabaseBackup} onPress={() => navigation.navigate('Backups')} />
  );
}
