import { ColumnsStep } from './ColumnsStep';
import { DateOrderStep } from './DateOrderStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useCsvImport } from './useCsvImport';

export function CsvImportScreen() {
  const { step, progress, status, ...actions } = useCsvImport();
  if (progress) {
    return <ProgressStep {...progress} onCancel={actions.cancelTask} />;
  }

  switch (step.name) {
    case 'start':
      return <StartStep {...status} onChooseFile={actions.chooseFile} />;
    case 'columns':
      return (
        <ColumnsStep
          {...status}
          document={step.document}
          onSubmit={columns =>
            actions.updateDocument({
              ...step.document,
              columns,
              isMapped: true,
              dateOrder: undefined,
            })
          }
        />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          {...status}
          question={step.question}
          onSubmit={dateOrder => actions.updateDocument({ ...step.document, dateOrder })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          {...status}
          document={step.document}
          preview={step.preview}
          onChooseFile={actions.chooseFile}
          onEditColumns={() => actions.updateDocument({ ...step.document, isMapped: false })}
          onEditDateOrder={() => actions.updateDocument({ ...step.document, dateOrder: undefined })}
          onImport={() => actions.importEntries(step.preview)}
        />
      );
    case 'result':
      return (
        <ResultStep
          {...status}
          summary={step.summary}
          skipped={step.skipped}
          changeId={step.changeId}
          onUndo={actions.undoImport}
        />
      );
  }
}
