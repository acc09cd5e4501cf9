import { CalendarImportScreen } from '../../screens/CalendarImport/CalendarImportScreen';
import { HealthImportScreen } from '../../screens/HealthImport/HealthImportScreen';
import { PlaceEditorScreen } from '../../screens/Places/PlaceEditorScreen';
import { PlacesScreen } from '../../screens/Places/PlacesScreen';
import { Stack } from '../stack';

export const automationScreens = (
  <Stack.Group>
    <Stack.Screen name="Places" component={PlacesScreen} />
    <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
    <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
    <Stack.Screen name="HealthImport" component={HealthImportScreen} />
  </Stack.Group>
);
