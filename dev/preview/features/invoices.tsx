import type { PdfSharer, PrintableDocument } from '../../../src/types/pdf';
import { PanelCheckbox, PanelSection, type PreviewContext } from '../panelControls';

const PRINT_FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for `html`. The frame stays until the next document. */
async function printInFrame({ html }: PrintableDocument) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    srcdoc: html,
  });
  // With `display: none` the document could not measure its rows.
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function createInvoicesPreview(_context: PreviewContext) {
  let shouldFail = false;

  const pdfSharer: PdfSharer = {
    async sharePdf(printable) {
      if (shouldFail) {
        throw new Error('sharePdf failed because "PDFs fail" is checked');
      }
      await printInFrame(printable);
    },
  };

  function Panel() {
    return (
      <PanelSection title="PDF">
        <PanelCheckbox
          label="PDFs fail"
          initialValue={shouldFail}
          onChange={isChecked => (shouldFail = isChecked)}
        />
      </PanelSection>
    );
  }

  return { devices: { pdfSharer }, Panel };
}
