import { View } from 'react-native';

export function PlaceMap(mapProps) {
  return <View aria-label="Map" {...mapProps} />;
}

export function Slider({ label, ...sliderProps }) {
  return <View aria-label={label} {...sliderProps} />;
}
