import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromium';
import { PROJECT_DIRECTORY } from './paths';
import { buildIconSvg, buildLogo, ICON_BACKGROUND, LOGO_COLORS } from './phone/images/app-icon';
import { buildMediumWidgetPreview, buildSmallWidgetPreview } from './phone/images/widget-previews';

interface ImageDefinition {
  name: string;
  html: string;
  width: number;
  height: number;
  deviceScaleFactor: number;
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'images');

/** Keeps the logo inside the 66 dp circle that every launcher mask leaves visible of the 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.66;

function defineIcon(name: string, elements: string, size = 1024): ImageDefinition {
  return { name, html: buildIconSvg(elements), width: size, height: size, deviceScaleFactor: 1 };
}

const IMAGES: ImageDefinition[] = [
  defineIcon('icon', ICON_BACKGROUND + buildLogo(LOGO_COLORS.onGreen, 1)),
  defineIcon('adaptive-icon-background', ICON_BACKGROUND, 432),
  defineIcon('adaptive-icon-foreground', buildLogo(LOGO_COLORS.onGreen, ADAPTIVE_ICON_SCALE)),
  defineIcon('adaptive-icon-monochrome', buildLogo(LOGO_COLORS.monochrome, ADAPTIVE_ICON_SCALE)),
  defineIcon('notification-icon', buildLogo(LOGO_COLORS.monochrome, 1.24), 96),
  defineIcon('logo-light', buildLogo(LOGO_COLORS.onLight, 1)),
  defineIcon('logo-dark', buildLogo(LOGO_COLORS.onDark, 1)),
  { name: 'widget-preview-small', html: buildSmallWidgetPreview(), width: 158, height: 158, deviceScaleFactor: 3 },
  { name: 'widget-preview-medium', html: buildMediumWidgetPreview(), width: 338, height: 158, deviceScaleFactor: 3 },
];

async function buildImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    for (const { name, html, width, height, deviceScaleFactor } of IMAGES) {
      const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor });
      await page.setContent(`<!doctype html><body style="margin: 0">${html}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
      await page.close();
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${IMAGES.length} images to ${OUTPUT_DIRECTORY}`);
}

void buildImages();
