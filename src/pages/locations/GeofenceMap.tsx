"use dom";

import type { DOMProps } from "expo/dom";
import * as Leaflet from "leaflet";
import "leaflet/dist/leaflet.css";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import type { Coordinates } from "../../services/devicePosition";
import type { Palette } from "../../theme/palettes";

const DEVICE_MARKER_COLOR = "#2563EB";

/** The visible height, as a multiple of the radius. */
const VIEW_SIZE_FACTOR = 2.6;

interface GeofenceMapProps {
  label: string;
  geofence: (Coordinates & { radiusM: number }) | null;
  devicePosition: Coordinates | null;
  /** Without tiles, the circle, device position and scale are drawn on a grid. */
  tileUrl: string | null;
  colors: Palette;
  onSelectCenter: (center: Coordinates) => Promise<void>;
  dom?: DOMProps;
}

/** A DOM component: it runs in a web view on phones, so its props must be serializable. */
export default function GeofenceMap({
  label,
  geofence,
  devicePosition,
  tileUrl,
  colors,
  onSelectCenter,
}: GeofenceMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Leaflet.Map>(null);
  const { lat, lng, radiusM } = geofence ?? {};

  const handleClick = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) => {
    const center = latlng.wrap();
    void onSelectCenter({ lat: center.lat, lng: center.lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = Leaflet.map(containerRef.current, {
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
      zoomSnap: 0,
    });
    map.on("click", (event) => handleClick(event));
    Leaflet.control.scale({ imperial: false }).addTo(map);
    if (tileUrl) Leaflet.tileLayer(tileUrl, { maxZoom: 19 }).addTo(map);
    mapRef.current = map;
    return () => void map.remove();
  }, [tileUrl]);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || lat === undefined || lng === undefined || radiusM === undefined) return;

    const center = Leaflet.latLng(lat, lng);
    map.fitBounds(center.toBounds(radiusM * VIEW_SIZE_FACTOR), { animate: false });
    const layers = Leaflet.layerGroup([
      Leaflet.circle(center, {
        radius: radiusM,
        color: colors.accent,
        weight: 2,
        interactive: false,
      }),
      createMarker(center, colors.accent),
      ...(devicePosition ? [createMarker(devicePosition, DEVICE_MARKER_COLOR)] : []),
    ]).addTo(map);
    return () => void layers.remove();
  }, [lat, lng, radiusM, devicePosition, colors.accent, tileUrl]);

  const gridLine = `${colors.border} 1px, transparent 1px`;
  const background = `linear-gradient(${gridLine}) center / 24px 24px, linear-gradient(90deg, ${gridLine}) center / 24px 24px ${colors.input}`;
  return (
    <div
      ref={containerRef}
      role="application"
      aria-label={label}
      style={{ position: "absolute", inset: 0, zIndex: 0, background }}
    />
  );
}

function createMarker(position: Coordinates, fillColor: string): Leaflet.CircleMarker {
  return Leaflet.circleMarker(position, {
    radius: 6,
    color: "white",
    weight: 2,
    fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}
