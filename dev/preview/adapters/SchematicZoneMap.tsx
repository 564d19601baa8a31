import type { ZoneMapProps } from '@/adapters/checkIn';
import { fixedColors, usePalette } from '@/theme';
import { getMetresPerDegree, type Coordinates } from '@/utils/geography';
import type { MouseEvent } from 'react';

const VIEW_RADIUS = 150;
const STREET_OFFSETS = [-420, -330, -250, -170, -85, 0, 70, 150, 240, 330, 420];

/** The zone and the position to scale, over decorative streets. It loads no map tiles. */
export const SchematicZoneMap = ({ viewport, zone, position, onPress }: ZoneMapProps) => {
  const { tones, surface, border, background, isDark } = usePalette();
  const metresPerDegree = getMetresPerDegree(viewport.lat);
  const unitsPerMetre = VIEW_RADIUS / viewport.radiusM;
  const accent = tones.blue.foreground;

  const projectCentre = ({ lat, lng }: Coordinates) => ({
    cx: (lng - viewport.lng) * metresPerDegree.lng * unitsPerMetre,
    cy: (viewport.lat - lat) * metresPerDegree.lat * unitsPerMetre,
  });

  const handleClick = ({ currentTarget, clientX, clientY }: MouseEvent<SVGSVGElement>) => {
    const matrix = currentTarget.getScreenCTM()?.inverse();
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(matrix);
    onPress?.({
      lat: viewport.lat - y / unitsPerMetre / metresPerDegree.lat,
      lng: viewport.lng + x / unitsPerMetre / metresPerDegree.lng,
    });
  };

  return (
    <svg
      data-testid="zone-map"
      viewBox={`${-VIEW_RADIUS} ${-VIEW_RADIUS} ${2 * VIEW_RADIUS} ${2 * VIEW_RADIUS}`}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        background: isDark ? background : border,
      }}
      onClick={handleClick}
    >
      <g transform="rotate(-6)" stroke={surface}>
        <rect x={-165} y={76} width={75} height={68} stroke="none" fill={tones.green.tint} />
        {STREET_OFFSETS.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} -600V600M-600 ${offset}H600`}
            strokeWidth={index % 2 ? 5 : 12}
          />
        ))}
      </g>
      <circle cx={215} cy={175} r={80} fill={tones.cyan.tint} />
      {zone && (
        <circle
          {...projectCentre(zone)}
          r={zone.radiusM * unitsPerMetre}
          fill={accent}
          fillOpacity={0.14}
          stroke={accent}
          strokeWidth={2}
        />
      )}
      {position && (
        <>
          <circle {...projectCentre(position)} r={22} fill={accent} fillOpacity={0.2} />
          <circle
            {...projectCentre(position)}
            r={8}
            fill={accent}
            stroke={fixedColors.onGradient}
            strokeWidth={3}
          />
        </>
      )}
    </svg>
  );
};
