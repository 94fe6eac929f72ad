const BROWSER_DEFAULT = 16;

// React Native sizes text in pixels, which ignore the browser's font size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT;

export const useTextScale = (): number => scale;
