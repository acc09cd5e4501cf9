import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { HeaderPanel } from '../../components/Header';
import { layout } from '../../components/layout.styles';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { formatDuration } from '../../rules/format';
import { filterByStatus, sumOutstanding, type InvoiceListItem } from '../../rules/invoices/status';
import { formatMoney } from '../../rules/money';
import { loadInvoices, loadUnbilledTotal } from '../../services/invoices/queries';
import type { InvoiceStatus } from '../../types/invoices';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceCard } from './InvoiceCard';
import { styles } from './InvoicesScreen.styles';
import { STATUS_BADGES } from './statusBadges';

const STATUS_FILTERS = [null, 'unpaid', 'overdue', 'paid', 'void'] as const;

function TotalsPanel({ invoices }: { invoices: InvoiceListItem[] }) {
  const { data: unbilled } = useQuery(loadUnbilledTotal);
  const outstandingText = sumOutstanding(invoices)
    .map(({ amountCents, currency }) => formatMoney(amountCents, currency))
    .join(' + ');
  return (
    <HeaderPanel>
      <View accessible style={layout.fill}>
        <AppText variant="captionMedium" color="onPrimary">
          Unbilled{unbilled && ` · ${formatDuration(unbilled.durationMs)}`}
        </AppText>
        <AppText variant="title" tabular color="onPrimary">
          {unbilled ? formatMoney(unbilled.amountCents, unbilled.currency) : '–'}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {outstandingText || 'Nothing'} awaiting payment
        </AppText>
      </View>
    </HeaderPanel>
  );
}

interface StatusFilterProps {
  /** Null means all invoices. */
  value: InvoiceStatus | null;
  onChange(status: InvoiceStatus | null): void;
}

function StatusFilter({ value, onChange }: StatusFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Status"
      showsHorizontalScrollIndicator={false}
      style={styles.filterBar}
      contentContainerStyle={styles.filters}
    >
      {STATUS_FILTERS.map(status => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={status ? STATUS_BADGES[status].label : 'All'}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

function EmptyList({ status }: { status: InvoiceStatus | null }) {
  return status ? (
    <EmptyState
      icon={ReceiptText}
      title={`No ${status} invoices`}
      hint="Choose All to see the rest."
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title="No invoices yet"
      hint="Give an activity an hourly rate, track some time, then bill it here."
    />
  );
}

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>) {
  const { isPro, runIfPro } = usePro();
  const { data, error } = useQuery(loadInvoices);
  const [status, setStatus] = useState<InvoiceStatus | null>(null);
  const invoices = data ?? [];
  return (
    <StackScreen
      title="Invoices"
      isScrollable={false}
      headerContent={<TotalsPanel invoices={invoices} />}
      footer={
        <Button
          label="New invoice"
          accessibilityLabel={isPro ? 'New invoice' : 'New invoice, requires Pro'}
          icon={isPro ? Plus : Lock}
          onPress={() => runIfPro('invoices', () => navigation.navigate('InvoiceBuilder'))}
        />
      }
    >
      {invoices.length > 0 && <StatusFilter value={status} onChange={setStatus} />}
      <FlashList
        data={status ? filterByStatus(invoices, status) : invoices}
        keyExtractor={invoice => invoice.id}
        renderItem={({ item }) => (
          <InvoiceCard
            invoice={item}
            onPress={() => navigation.navigate('Invoice', { invoiceId: item.id })}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.emptyList}>
            {data ? <EmptyList status={status} /> : <QueryError error={error} />}
          </View>
        }
      />
    </StackScreen>
  );
}
