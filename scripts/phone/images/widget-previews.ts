// The static pictures in Android's widget picker. They follow src/native/widgets/android-widget-layouts.tsx.
import { readFileSync } from 'node:fs';

import { ART_BACKGROUNDS, COLORS, RADII } from '../../../src/ui/tokens';

const [DAWN] = ART_BACKGROUNDS;

function buildFontFace(family: string, modulePath: string): string {
  const fontData = readFileSync(require.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${fontData}); }`;
}

function buildWidgetHtml(style: string, content: string): string {
  return `
    <style>
      ${buildFontFace('Literata', '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf')}
      ${buildFontFace('Inter', '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')}
      main {
        box-sizing: border-box; height: 100vh; padding: 14px 16px; border-radius: ${RADII.art}px;
        display: flex; flex-direction: column; gap: 4px; font: 13px/18px Inter; ${style}
      }
    </style>
    <main>${content}</main>`;
}

export function buildSmallWidgetPreview(): string {
  return buildWidgetHtml(
    `background: ${COLORS.light.background}; color: ${COLORS.light.text};`,
    `<div style="display: flex; align-items: center; gap: 6px; color: ${COLORS.light.accent}">
      <svg width="16" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.9" stroke-linecap="round">
        <path d="M12 3v6M9 6l3-3 3 3M16 17a4 4 0 0 0-8 0M19.07 9.93l-1.41 1.41M4.93 9.93l1.41 1.41M2 17h2M20 17h2M22 21H2"/>
      </svg>
      Isaiah 26:3
    </div>
    <div style="font: 14px/21px Literata">Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he…</div>`,
  );
}

export function buildMediumWidgetPreview(): string {
  return buildWidgetHtml(
    `background: linear-gradient(to bottom right, ${DAWN.gradientColors[0]}, ${DAWN.hillColors[0]});
     color: ${DAWN.textColor}; justify-content: space-between;`,
    `<div style="font-size: 11px; letter-spacing: 0.9px">DAILY REFLECTION · JAN 9</div>
    <div style="font: 17px/26px Literata">
      Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he trusteth in thee.
    </div>
    <div>Isaiah 26:3</div>`,
  );
}
