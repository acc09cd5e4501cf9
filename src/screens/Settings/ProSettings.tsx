import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { ListRow, ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { usePro } from '../../hooks/usePro';
import { usePurchases } from '../../hooks/usePurchases';
import { useAppSelector } from '../../redux/store';
import { describeEntitlement } from '../../rules/proText';

export function ProSettings() {
  const entitlement = useAppSelector(state => state.entitlement);
  const { openPaywall } = usePro();
  const { pendingOperation, notice, startRestore } = usePurchases();
  return (
    <>
      <ListSection>
        <ListRow
          title="Daystripe Pro"
          subtitle={describeEntitlement(entitlement)}
          icon={Sparkles}
          onPress={openPaywall}
        />
        <ListRow
          title="Restore purchases"
          icon={RotateCcw}
          trailing={pendingOperation && <ActivityIndicator aria-hidden />}
          onPress={startRestore}
        />
      </ListSection>
      {notice && <Notice {...notice} />}
    </>
  );
}
