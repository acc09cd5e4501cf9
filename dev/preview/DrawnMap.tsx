import type { PointerEvent } from 'react';
import { MAP_SPAN_M, METERS_PER_DEGREE } from '../../src/constants/places';
import { useTheme } from '../../src/hooks/useTheme';
import type { Coordinate, PlaceMapProps } from '../../src/types/places';
import { DEFAULT_POSITION } from '../../test/standIns/geolocation';

const MAP_STYLE = { width: '100%', height: '100%', cursor: 'crosshair', touchAction: 'none' };
const PIN_PATH = 'M0 0C-40-90-105-130-105-205a105 105 0 0 1 210 0C105-130 40-90 0 0Z';

/** An invented street plan in the role of the iOS map. One SVG unit is one metre from the centre. */
export function DrawnMap({ pin, focus, radiusM, color, onPinChange }: PlaceMapProps) {
  const { colors } = useTheme();
  const center = focus ?? DEFAULT_POSITION;
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);

  function getTranslation({ lat, lng }: Coordinate): string {
    const x = (lng - center.lng) * metersPerLngDegree;
    const y = (center.lat - lat) * METERS_PER_DEGREE;
    return `translate(${x} ${y})`;
  }

  function movePin({ clientX, clientY, currentTarget }: PointerEvent<SVGSVGElement>) {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onPinChange({
      lat: center.lat - y / METERS_PER_DEGREE,
      lng: center.lng + x / metersPerLngDegree,
    });
  }

  function startDrag(event: PointerEvent<SVGSVGElement>) {
    event.currentTarget.setPointerCapture(event.pointerId);
    movePin(event);
  }

  return (
    <svg
      role="img"
      aria-label="Map"
      viewBox={`${-MAP_SPAN_M / 2} ${-MAP_SPAN_M / 2} ${MAP_SPAN_M} ${MAP_SPAN_M}`}
      onPointerDown={startDrag}
      onPointerMove={event =>
        event.currentTarget.hasPointerCapture(event.pointerId) && movePin(event)
      }
      style={MAP_STYLE}
    >
      <pattern
        id="streets"
        width="460"
        height="340"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-12)"
      >
        <rect
          width="460"
          height="340"
          fill={colors.inset}
          stroke={colors.border}
          strokeWidth="36"
        />
      </pattern>
      <rect x="-5000" y="-2000" width="10000" height="4000" fill="url(#streets)" />
      <rect
        x="-1360"
        y="-1000"
        width="880"
        height="640"
        transform="rotate(-12)"
        fill={colors.success}
        opacity="0.16"
      />
      <path
        d="M-5000 300C-900 500-700 1200 300 850S1500 300 5000 900"
        fill="none"
        stroke={colors.link}
        strokeWidth="170"
        opacity="0.2"
      />
      {pin && (
        <g transform={getTranslation(pin)} fill={color}>
          <circle r={radiusM} fillOpacity="0.18" stroke={color} strokeWidth="18" />
          <path d={PIN_PATH} stroke={colors.onPrimary} strokeWidth="16" />
          <circle cy="-205" r="40" fill={colors.onPrimary} />
        </g>
      )}
    </svg>
  );
}
