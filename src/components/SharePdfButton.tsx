import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useErrorReporter } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { ProRequiredError, UserError } from '../rules/errors';
import type { Services } from '../services/context';
import type { PrintableDocument } from '../types/pdf';
import { Button } from './Button';
import { FieldError } from './FormField';

const FAILURE_MESSAGE = 'Couldn’t make the PDF. Nothing was lost, so please try again.';

interface SharePdfButtonProps {
  createDocument(services: Services): Promise<PrintableDocument>;
  disabled?: boolean;
}

/** Prints a document and opens the share sheet. A failure is shown above the button. */
export function SharePdfButton({ createDocument, disabled }: SharePdfButtonProps) {
  const services = useServices();
  const reportError = useErrorReporter();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareDocument() {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await services.devices.pdfSharer.sharePdf(await createDocument(services));
    } catch (error) {
      if (error instanceof ProRequiredError) {
        reportError(error);
      } else {
        setErrorMessage(error instanceof UserError ? error.message : FAILURE_MESSAGE);
      }
    }
    setIsBusy(false);
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={errorMessage === undefined ? 'Share PDF' : 'Try again'}
        icon={Share}
        isBusy={isBusy}
        disabled={disabled}
        onPress={shareDocument}
      />
    </>
  );
}
