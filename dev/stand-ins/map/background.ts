import type { CSSProperties } from "react";

import type { Camera, Size } from "@/dev/stand-ins/map/camera";
import { getZoom } from "@/dev/stand-ins/map/camera";

const TILE_SIZE = 400;
const PALETTES = {
  light: { land: "#EEF1EA", park: "#D5E8CF", water: "#BBDAF0", street: "#FFFFFF", road: "#FADD9B" },
  dark: { land: "#17202E", park: "#16302A", water: "#12304D", street: "#2A364A", road: "#5C4A26" },
};

/** Draws a tile whose roads and river continue across its edges. */
function drawTile(colorScheme: "light" | "dark"): string {
  const { land, park, water, street, road } = PALETTES[colorScheme];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512" fill="none">
    <rect width="512" height="512" fill="${land}"/>
    <path d="M300 20 440 8 452 150 318 172ZM14 420 96 404 116 492 22 500Z" fill="${park}"/>
    <path d="M-20 330H0C90 330 130 380 210 340S330 250 400 285 470 330 512 330H532"
      stroke="${water}" stroke-width="30"/>
    <path d="M70 0 92 220 128 400 70 512M470 0 462 180 430 380 470 512M0 120 200 168 380 196 512 120
      M0 250 200 236M200 440 512 470M0 470 200 440M290 0 312 186" stroke="${street}" stroke-width="6"/>
    <path d="M210 0C210 120 190 180 200 280S210 420 210 512" stroke="${road}" stroke-width="10"/>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

const TILES = { light: drawTile("light"), dark: drawTile("dark") };

/** Repeats one drawn tile, which moves with the camera and restarts at each whole zoom level. */
export function getBackgroundStyle(
  camera: Camera,
  size: Size,
  colorScheme: "light" | "dark",
): CSSProperties {
  const tileSize = Math.round(TILE_SIZE * 2 ** (getZoom(camera) % 1));
  const left = size.width / 2 - ((camera.centre.x * camera.worldSize) % tileSize);
  const top = size.height / 2 - ((camera.centre.y * camera.worldSize) % tileSize);
  return {
    backgroundColor: PALETTES[colorScheme].land,
    backgroundImage: TILES[colorScheme],
    backgroundSize: `${tileSize}px ${tileSize}px`,
    backgroundPosition: `${Math.round(left)}px ${Math.round(top)}px`,
  };
}
