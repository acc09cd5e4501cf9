import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ListRow } from '../../components/ListSection';

export function RepairSettings() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Recently deleted"
      icon={Trash2}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
