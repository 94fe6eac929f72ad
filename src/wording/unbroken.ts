/** Keeps "Freight 2", "Track A", "ATSF 142857" and "3 cars" each on one line. */
export const unbroken = (text: string): string =>
  text
    .replace(/([^\s,.:+]) (?=#?\d|[A-Z]\d*(?:[\s,.]|$))/g, '$1\u00a0')
    .replace(/(\d) (?=(?:cars?|cm)\b)/g, '$1\u00a0');
