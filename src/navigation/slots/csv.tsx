import { CsvExportScreen } from '../../screens/Csv/CsvExportScreen';
import { CsvImportScreen } from '../../screens/Csv/CsvImportScreen';
import { Stack } from '../stack';

export const csvScreens = (
  <Stack.Group>
    <Stack.Screen name="CsvExport" component={CsvExportScreen} />
    <Stack.Screen name="CsvImport" component={CsvImportScreen} />
  </Stack.Group>
);
