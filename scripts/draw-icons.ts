// Renders the icons in assets/: a white road on a dike above a wave, on emerald.
import { chromium } from "@playwright/test";

import playwrightConfig from "../playwright.config";

type Icon = {
  fileName: string;
  sizePx: number;
  scale: number;
  background?: string;
  marking?: string;
};

const EMERALD = "#047857";
const AMBER = "#F59E0B";

// Android masks an adaptive icon to the central two thirds, and uses only the alpha channel of the
// monochrome and notification icons.
const ICONS: Icon[] = [
  { fileName: "icon.png", sizePx: 1024, scale: 1, background: EMERALD, marking: AMBER },
  { fileName: "adaptive-icon.png", sizePx: 1024, scale: 0.62, marking: AMBER },
  { fileName: "monochrome-icon.png", sizePx: 1024, scale: 0.62 },
  { fileName: "notification-icon.png", sizePx: 96, scale: 1.25 },
];

function drawSvg({ scale, background = "none", marking }: Icon): string {
  const centreLine = (color: string) =>
    `<path d="M0 -21V-12M0 -6V5" stroke="${color}" stroke-width="4.5" stroke-linecap="butt"/>`;
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0" fill="none">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
    <g transform="scale(${scale})">
      <mask id="road"><rect x="-50" y="-50" width="100" height="100" fill="white"/>${marking ? "" : centreLine("black")}</mask>
      <path d="M-15 -25H15L33 8H-33Z" fill="white" stroke="white" stroke-width="3" stroke-linejoin="round" mask="url(#road)"/>
      ${marking ? centreLine(marking) : ""}
      <path d="M-33 24q8.25 -8 16.5 0t16.5 0t16.5 0t16.5 0" stroke="${marking ? "#6EE7B7" : "white"}" stroke-width="5" stroke-linecap="round"/>
    </g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(drawSvg(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void drawIcons();
