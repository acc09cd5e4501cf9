import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { ListRow } from '../../components/ListSection';

export function ExtensionsSettings() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Widget and Siri"
      icon={LayoutGrid}
      onPress={() => navigation.navigate('Widget')}
    />
  );
}
