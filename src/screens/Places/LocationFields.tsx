import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError, FormField } from '../../components/FormField';
import { layout } from '../../components/layout.styles';
import { Notice } from '../../components/Notice';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../constants/places';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useDevices } from '../../hooks/useServices';
import { getPositionProblem, type PlaceDraft, type PositionProblem } from '../../rules/placeDraft';
import { useStyles } from './LocationFields.styles';

const RADIUS_STEP_M = 50;

const PROBLEM_MESSAGES: Record<PositionProblem, string> = {
  denied: 'Daystripe isn’t allowed to use your location. Allow it in Settings, or tap the map.',
  unavailable: 'Your location couldn’t be found. Try again, or tap the map.',
  approximate: 'Your location is only approximate. Tap the map to set the exact spot.',
};

function RadiusField({ control }: { control: Control<PlaceDraft> }) {
  const { Slider } = useDevices();
  const { field, fieldState } = useController({ control, name: 'radiusM' });
  return (
    <View>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          Radius
        </AppText>
        <AppText variant="cardTitle" tabular>{`${field.value} m`}</AppText>
      </View>
      <Slider
        label="Radius"
        value={field.value}
        valueText={`${field.value} metres`}
        min={MIN_RADIUS_M}
        max={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface LocationFieldsProps {
  control: Control<PlaceDraft>;
  /** The colour of the pin and its circle. */
  color: string;
}

export function LocationFields({ control, color }: LocationFieldsProps) {
  const styles = useStyles();
  const palette = useActivityPalette(color);
  const { PlaceMap, geolocation, settingsApp } = useDevices();
  const { field, fieldState } = useController({ control, name: 'pin' });
  const radiusM = useWatch({ control, name: 'radiusM' });
  const [focus, setFocus] = useState(field.value);
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<PositionProblem | null>(null);

  function movePin(pin: PlaceDraft['pin']) {
    setProblem(null);
    field.onChange(pin);
  }

  async function pinCurrentLocation() {
    setIsLocating(true);
    const position = await geolocation.getCurrentPosition();
    const positionProblem = getPositionProblem(position);
    setIsLocating(false);
    setProblem(positionProblem);
    if (position.status === 'found') {
      setFocus(position.coordinate);
      if (!positionProblem) {
        field.onChange(position.coordinate);
      }
    }
  }

  return (
    <FormField
      label="Location"
      hint="Tap the map to set the pin, or hold the pin to drag it. If you’re there now, tracking begins with your next arrival."
    >
      <FieldError message={fieldState.error?.message} />
      <View style={styles.map}>
        <PlaceMap
          pin={field.value}
          focus={focus}
          radiusM={radiusM}
          color={palette.accent}
          onPinChange={movePin}
        />
      </View>
      <Button
        label="Use current location"
        variant="secondary"
        icon={LocateFixed}
        isBusy={isLocating}
        onPress={pinCurrentLocation}
      />
      {problem && (
        <Notice
          tone="error"
          message={PROBLEM_MESSAGES[problem]}
          action={
            problem === 'denied' ? { label: 'Open Settings', onPress: settingsApp.open } : undefined
          }
        />
      )}
      <RadiusField control={control} />
    </FormField>
  );
}
