import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Contact from 'lucide-react-native/icons/contact';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { CurrencySheet } from '../../components/CurrencySheet';
import { ListRow, ListSection } from '../../components/ListSection';
import { SelectRow } from '../../components/SelectRow';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { PAPER_FORMAT } from '../../rules/invoices/settings';
import { filterByStatus } from '../../rules/invoices/status';
import { CURRENCY } from '../../rules/settings';
import { loadInvoices } from '../../services/invoices/queries';

const PAPER_OPTIONS = [
  { label: 'A4', value: 'A4' },
  { label: 'US Letter', value: 'Letter' },
] as const;

function CurrencyRow() {
  const { isPro, runIfPro } = usePro();
  const [currency, saveCurrency] = useSetting(CURRENCY);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Currency"
        icon={Coins}
        value={isPro ? currency : undefined}
        isLocked={!isPro}
        onPress={() => runIfPro('rates', () => setIsOpen(true))}
      />
      {isOpen && (
        <CurrencySheet value={currency} onChange={saveCurrency} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function InvoicesSettings() {
  const navigation = useNavigation();
  const { isPro, openPaywall, runIfPro } = usePro();
  const [paperFormat, savePaperFormat] = useSetting(PAPER_FORMAT);
  const { data: invoices = [] } = useQuery(loadInvoices);
  const canViewInvoices = isPro || invoices.length > 0;
  const overdueCount = filterByStatus(invoices, 'overdue').length;
  return (
    <ListSection title="Get paid">
      <ListRow
        title="Invoices"
        icon={ReceiptText}
        value={overdueCount > 0 ? `${overdueCount} overdue` : undefined}
        isLocked={!canViewInvoices}
        onPress={() =>
          canViewInvoices ? navigation.navigate('Invoices') : openPaywall('invoices')
        }
      />
      <ListRow
        title="PDF export"
        subtitle="A timesheet for any period"
        icon={FileText}
        isLocked={!isPro}
        onPress={() => runIfPro('pdfExport', () => navigation.navigate('Timesheet', {}))}
      />
      <ListRow
        title="Your details"
        subtitle="Address and payment terms"
        icon={Contact}
        isLocked={!isPro}
        onPress={() => runIfPro('invoices', () => navigation.navigate('SenderProfile'))}
      />
      <CurrencyRow />
      {canViewInvoices && (
        <SelectRow
          label="Paper size"
          icon={File}
          options={PAPER_OPTIONS}
          value={paperFormat}
          onChange={savePaperFormat}
        />
      )}
    </ListSection>
  );
}
