import { InvoiceBuilderScreen } from '../../screens/InvoiceBuilder/InvoiceBuilderScreen';
import { InvoiceScreen } from '../../screens/Invoices/InvoiceScreen';
import { InvoicesScreen } from '../../screens/Invoices/InvoicesScreen';
import { SenderProfileScreen } from '../../screens/Invoices/SenderProfileScreen';
import { TimesheetScreen } from '../../screens/Timesheet/TimesheetScreen';
import { Stack } from '../stack';

export const invoicesScreens = (
  <Stack.Group>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceBuilder" component={InvoiceBuilderScreen} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="SenderProfile" component={SenderProfileScreen} />
    <Stack.Screen name="Timesheet" component={TimesheetScreen} />
  </Stack.Group>
);
