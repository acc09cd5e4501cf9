import { View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { Notice } from '../../components/Notice';
import { QueryError } from '../../components/QueryError';
import { SharePdfButton } from '../../components/SharePdfButton';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useQuery } from '../../hooks/useQuery';
import { formatDate } from '../../rules/format';
import { formatBillingPeriod, formatDateKey } from '../../rules/invoices/dates';
import type { InvoiceListItem } from '../../rules/invoices/status';
import { formatMoney } from '../../rules/money';
import { setInvoicePaid, voidInvoice } from '../../services/invoices/lifecycle';
import { createInvoiceDocument, loadInvoice } from '../../services/invoices/queries';
import type { Invoice } from '../../types/invoices';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceLines } from './InvoiceLines';
import { STATUS_BADGES } from './statusBadges';

interface InvoiceProps {
  invoice: Invoice & InvoiceListItem;
}

function ConflictNotices({ invoice }: InvoiceProps) {
  return (
    <>
      {invoice.hasDuplicateNumber && (
        <Notice
          tone="warning"
          message={`Two of your phones each issued ${invoice.number} before they synced. Void one, and bill its time under a new number.`}
        />
      )}
      {invoice.overlappingNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={`Some of these entries are also on ${invoice.overlappingNumbers.join(', ')}. Void one of the invoices, so that the time is billed once.`}
        />
      )}
    </>
  );
}

function DateCaption({ label, value }: { label: string; value: string }) {
  return (
    <AppText variant="caption" color="muted">
      {label} <AppText variant="captionMedium">{value}</AppText>
    </AppText>
  );
}

function SummaryCard({ invoice }: InvoiceProps) {
  const runAction = useAction();
  const isPaid = invoice.status === 'paid';
  return (
    <Card>
      <View style={layout.wrap}>
        <AppText
          variant="title"
          tabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layout.shrink}
        >
          {formatMoney(invoice.totalCents, invoice.currency)}
        </AppText>
        <View>
          <Badge {...STATUS_BADGES[invoice.status]} />
        </View>
      </View>
      <View>
        <AppText variant="cardTitle">{invoice.clientName}</AppText>
        {invoice.clientAddress !== '' && (
          <AppText variant="caption" color="muted">
            {invoice.clientAddress}
          </AppText>
        )}
      </View>
      <View>
        <DateCaption label="For" value={formatBillingPeriod(invoice)} />
        <DateCaption label="Issued" value={formatDateKey(invoice.issueDate)} />
        <DateCaption label="Due" value={formatDateKey(invoice.dueDate)} />
        {invoice.paidAt !== null && <DateCaption label="Paid" value={formatDate(invoice.paidAt)} />}
        {invoice.voidedAt !== null && (
          <DateCaption label="Voided" value={formatDate(invoice.voidedAt)} />
        )}
      </View>
      {invoice.status !== 'void' && (
        <Button
          label={isPaid ? 'Mark as unpaid' : 'Mark as paid'}
          variant="secondary"
          onPress={() => runAction(services => setInvoicePaid(services, invoice.id, !isPaid))}
        />
      )}
    </Card>
  );
}

function VoidButton({ invoice }: InvoiceProps) {
  const runAction = useAction();
  const showDialog = useDialog();

  async function confirmVoiding() {
    const isConfirmed = await showDialog({
      title: `Void ${invoice.number}?`,
      message:
        'Its entries become unbilled again. The invoice stays in your list, and its number is never reused. You can’t undo this.',
      actions: [{ label: 'Void', value: true, variant: 'destructive' }],
    });
    if (isConfirmed) {
      await runAction(services => voidInvoice(services, invoice.id));
    }
  }

  return <Button label="Void invoice" variant="destructive" onPress={confirmVoiding} />;
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  const { invoiceId } = route.params;
  const { data: invoice, error } = useQuery(loadInvoice, invoiceId);
  if (!invoice) {
    return (
      <StackScreen title="Invoice">
        <QueryError error={error} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={`Invoice ${invoice.number}`}
      footer={
        <SharePdfButton createDocument={services => createInvoiceDocument(services, invoiceId)} />
      }
    >
      <ConflictNotices invoice={invoice} />
      <SummaryCard invoice={invoice} />
      <InvoiceLines label="Lines" invoice={invoice} />
      {invoice.status !== 'void' && <VoidButton invoice={invoice} />}
    </StackScreen>
  );
}
