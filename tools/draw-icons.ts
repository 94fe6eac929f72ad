/** Draws the app's icons and splash, a turnout ladder with cars: `npm run icons`. */
import { chromium } from '@playwright/test';
import { CHROMIUM_FLAGS, chromiumPath } from './chromium';

const [INK, SIGNAL, BOXCAR, PAPER] = ['#1C2024', '#F2B01E', '#A8432D', '#F6F3EC'];

interface Paints {
  rail: string;
  chosen: string;
  standing: string;
}

const ON_DARK: Paints = { rail: PAPER, chosen: SIGNAL, standing: BOXCAR };
const ON_LIGHT: Paints = { ...ON_DARK, rail: INK };
const ONE_COLOUR: Paints = { rail: '#FFF', chosen: '#FFF', standing: '#FFF' };

/** The yard, in a square from -50 to 50. Rails stop short of each car, so one colour reads too. */
function yard({ rail, chosen, standing }: Paints): string {
  const cars: [x: number, y: number, fill: string][] = [
    [-8, -29, standing],
    [18, -29, standing],
    [18, 0, chosen],
    [18, 29, standing],
  ];
  const bodies = (grow: number, paint?: string): string[] =>
    cars.map(
      ([x, y, fill]) =>
        `<rect x="${x - grow}" y="${y - 8.5}" width="${23 + 2 * grow}" height="17" rx="3.5" fill="${paint ?? fill}"/>`,
    );
  return `
    <mask id="gaps" maskUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <rect x="-60" y="-60" width="120" height="120" fill="#FFF"/>${bodies(2, '#000').join('')}
    </mask>
    <g mask="url(#gaps)" fill="none" stroke="${rail}" stroke-width="5" stroke-linecap="round">
      <path d="M-48-29H48M-46-29q8 0 12 7L-9 22q4 7 12 7H48M-25.5-7q4 7 12 7H48"/>
      <path d="M48-35v12M48-6v12M48 23v12"/>
    </g>${bodies(0).join('')}`;
}

interface Picture {
  path: string;
  size: number;
  /** The yard's width, as a share of the picture's. */
  share: number;
  paints?: Paints;
  ground?: string;
  corner?: number;
}

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', size: 1024, share: 0.74, ground: INK },
  // Android shows only a circle of 61% for certain, and a maskable web icon one of 80%.
  { path: 'assets/adaptive-icon.png', size: 1024, share: 0.48 },
  { path: 'assets/monochrome-icon.png', size: 1024, share: 0.48, paints: ONE_COLOUR },
  { path: 'assets/splash-light.png', size: 1024, share: 0.72, paints: ON_LIGHT },
  { path: 'assets/splash-dark.png', size: 1024, share: 0.72 },
  { path: 'public/icons/favicon.png', size: 64, share: 0.84, ground: INK, corner: 20 },
  { path: 'public/icons/apple-touch-icon.png', size: 180, share: 0.74, ground: INK },
  { path: 'public/icons/icon-192.png', size: 192, share: 0.74, ground: INK, corner: 22 },
  { path: 'public/icons/icon-512.png', size: 512, share: 0.74, ground: INK, corner: 22 },
  { path: 'public/icons/maskable-512.png', size: 512, share: 0.62, ground: INK },
];

const svg = ({ share, paints = ON_DARK, ground = 'none', corner = 0 }: Picture): string => `
  <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="scale(${share})">${yard(paints)}</g>
  </svg>`;

async function drawAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: CHROMIUM_FLAGS });
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setViewportSize({ width: picture.size, height: picture.size });
    await page.setContent(svg(picture));
    await page.screenshot({ path: picture.path, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
