import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { formatHoursAndMinutes } from '../../rules/format';
import { formatDateKey } from '../../rules/invoices/dates';
import { listTaxRows, sumChargedTime } from '../../rules/invoices/totals';
import { formatMoney, formatRate } from '../../rules/money';
import { formatCount } from '../../rules/text';
import type { Invoice, InvoiceLine, InvoiceTax, InvoiceTotals } from '../../types/invoices';
import { useStyles } from './InvoiceLines.styles';

const VISIBLE_LINE_COUNT = 4;

function LineRow({ line, currency }: { line: InvoiceLine; currency: string }) {
  const styles = useStyles();
  const priceText = `${formatHoursAndMinutes(line.durationMs)} at ${formatRate(line.rateCents, currency)}/h`;
  return (
    <View accessible>
      <AdaptiveRow
        trailing={
          <AppText variant="bodyStrong" tabular>
            {formatMoney(line.amountCents, currency)}
          </AppText>
        }
        style={styles.line}
      >
        <AppText variant="bodyStrong">{line.activityName}</AppText>
      </AdaptiveRow>
      {line.note !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {line.note}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {line.date === null ? priceText : `${formatDateKey(line.date)} · ${priceText}`}
      </AppText>
    </View>
  );
}

interface TotalRowProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  value: string;
}

function TotalRow({ label, value, ...textProps }: TotalRowProps) {
  return (
    <AdaptiveRow
      accessible
      trailing={
        <AppText {...textProps} tabular>
          {value}
        </AppText>
      }
    >
      <AppText {...textProps}>{label}</AppText>
    </AdaptiveRow>
  );
}

interface InvoiceLinesProps {
  label: string;
  invoice: Pick<Invoice, 'lines' | 'currency'> & InvoiceTax & InvoiceTotals;
}

/** A card with the first lines and the totals. A sheet lists all lines. */
export function InvoiceLines({ label, invoice }: InvoiceLinesProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lines, currency } = invoice;
  return (
    <FormField label={label}>
      {lines.slice(0, VISIBLE_LINE_COUNT).map((line, index) => (
        <LineRow key={index} line={line} currency={currency} />
      ))}
      {lines.length > VISIBLE_LINE_COUNT && (
        <Button
          label={`Show all ${formatCount(lines.length, 'line')}`}
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <View style={styles.totals}>
        <TotalRow label="Time" value={formatHoursAndMinutes(sumChargedTime(lines))} color="muted" />
        {listTaxRows(invoice).map(row => (
          <TotalRow
            key={row.label}
            label={row.label}
            value={formatMoney(row.amountCents, currency)}
            color="muted"
          />
        ))}
        <TotalRow
          label="Total"
          value={formatMoney(invoice.totalCents, currency)}
          variant="subheading"
        />
      </View>
      {isSheetOpen && (
        <Sheet title="Lines" isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlashList
            focusable
            data={lines}
            renderItem={({ item }) => (
              <View style={styles.sheetLine}>
                <LineRow line={item} currency={currency} />
              </View>
            )}
          />
        </Sheet>
      )}
    </FormField>
  );
}
