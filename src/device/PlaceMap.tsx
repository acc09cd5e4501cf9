import { useEffect, useRef } from 'react';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { layout } from '../components/layout.styles';
import { MAP_SPAN_M, METERS_PER_DEGREE } from '../constants/places';
import type { Coordinate, PlaceMapProps } from '../types/places';

const FILL_ALPHA_HEX = '2E';

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** MapKit widens `longitudeDelta` to the aspect ratio of the view. */
function getRegionAround(center: Coordinate): Region {
  const delta = MAP_SPAN_M / METERS_PER_DEGREE;
  return { ...toLatLng(center), latitudeDelta: delta, longitudeDelta: delta };
}

export function PlaceMap({ pin, focus, radiusM, color, onPinChange }: PlaceMapProps) {
  const mapRef = useRef<MapView>(null);
  const initialFocus = useRef(focus).current;

  useEffect(() => {
    if (focus && focus !== initialFocus) {
      mapRef.current?.animateToRegion(getRegionAround(focus));
    }
  }, [focus, initialFocus]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel="Map"
      initialRegion={initialFocus ? getRegionAround(initialFocus) : undefined}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={event => event.nativeEvent.action !== 'marker-press' && movePin(event)}
      style={layout.fill}
    >
      {pin && (
        <>
          <Circle
            center={toLatLng(pin)}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={color}
            fillColor={color + FILL_ALPHA_HEX}
          />
          <Marker coordinate={toLatLng(pin)} pinColor={color} draggable onDragEnd={movePin} />
        </>
      )}
    </MapView>
  );
}
