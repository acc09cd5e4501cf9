import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useAction, useErrorReporter } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { InvoiceDraft } from '../../rules/invoices/draft';
import { loadClientFields } from '../../services/invoices/builder';
import { deleteClient } from '../../services/invoices/parties';
import type { Client } from '../../types/invoices';

interface ClientFieldsProps {
  form: UseFormReturn<InvoiceDraft>;
  clients: Client[];
}

function SavedClientsSheet({ form, clients, onClose }: ClientFieldsProps & { onClose(): void }) {
  const services = useServices();
  const runAction = useAction();
  const reportError = useErrorReporter();
  const clientName = useWatch({ control: form.control, name: 'clientName' });

  async function selectClient(client: Client) {
    onClose();
    const fields = await loadClientFields(services, client);
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name as keyof InvoiceDraft, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function removeClient({ id, name }: Client) {
    // The sheet would cover the toast with Undo.
    onClose();
    runAction(() => deleteClient(services, id), `Removed ${name}`);
  }

  return (
    <Sheet title="Saved clients" onClose={onClose}>
      <View>
        {clients.map(client => (
          <View key={client.id} style={layout.row}>
            <View style={layout.fill}>
              <OptionRow
                label={client.name}
                isSelected={client.name === clientName}
                onPress={() => selectClient(client).catch(reportError)}
              />
            </View>
            <IconButton
              icon={Trash}
              label={`Remove ${client.name}`}
              variant="plain"
              onPress={() => removeClient(client)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

export function ClientFields({ form, clients }: ClientFieldsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FormTextField
        control={form.control}
        name="clientName"
        label="Client"
        placeholder="Who is it for?"
        autoCapitalize="words"
        returnKeyType="done"
        accessory={
          clients.length > 0 && <Chip label="Saved clients" onPress={() => setIsSheetOpen(true)} />
        }
      />
      <FormTextField
        control={form.control}
        name="clientAddress"
        label="Client’s address"
        placeholder="Optional"
        multiline
      />
      {isSheetOpen && (
        <SavedClientsSheet form={form} clients={clients} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
