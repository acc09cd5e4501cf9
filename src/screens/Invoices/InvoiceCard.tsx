import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { useTheme } from '../../hooks/useTheme';
import { formatDateKey } from '../../rules/invoices/dates';
import { isOutstanding, type InvoiceListItem } from '../../rules/invoices/status';
import { formatMoney } from '../../rules/money';
import { styles } from './InvoiceCard.styles';
import { STATUS_BADGES } from './statusBadges';

export function InvoiceCard({ invoice, onPress }: { invoice: InvoiceListItem; onPress(): void }) {
  const { colors } = useTheme();
  const badge = STATUS_BADGES[invoice.status];
  const totalText = formatMoney(invoice.totalCents, invoice.currency);
  const dateText = isOutstanding(invoice)
    ? `Due ${formatDateKey(invoice.dueDate)}`
    : formatDateKey(invoice.issueDate);
  const warnings = [
    ...(invoice.hasDuplicateNumber ? ['Duplicate number'] : []),
    ...(invoice.overlappingNumbers.length > 0 ? ['Time billed twice'] : []),
  ];
  const labels = [invoice.number, invoice.clientName, totalText, badge.label, dateText];
  return (
    <Card
      edgeColor={colors[badge.tone]}
      accessibilityLabel={[...labels, ...warnings].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={layout.row}>
        <AppText variant="cardTitle" numberOfLines={2} style={layout.fill}>
          {invoice.clientName}
        </AppText>
        <AppText variant="cardTitle" color={invoice.status === 'void' ? 'muted' : 'text'} tabular>
          {totalText}
        </AppText>
      </View>
      <View style={layout.row}>
        <AppText variant="caption" color="muted" style={layout.fill}>
          {invoice.number} · {dateText}
        </AppText>
        <View>
          <Badge {...badge} />
        </View>
      </View>
      {warnings.length > 0 && (
        <View style={[layout.wrap, styles.badges]}>
          {warnings.map(warning => (
            <Badge key={warning} label={warning} tone="warning" />
          ))}
        </View>
      )}
    </Card>
  );
}
