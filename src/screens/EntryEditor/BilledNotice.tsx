import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';

export function BilledNotice({ invoiceId }: { invoiceId: string }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message="This entry has been billed. Changing it won’t change the invoice."
      action={{
        label: 'View invoice',
        onPress: () => navigation.navigate('Invoice', { invoiceId }),
      }}
    />
  );
}
