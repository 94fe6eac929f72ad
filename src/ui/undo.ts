import { showToast } from './toast';

/** Changes that follow each other this closely can be undone one after another. */
const SERIES_MS = 30_000;

interface Offer {
  message: string;
  undo: () => unknown;
  at: number;
  before: Offer | undefined;
}

const latestOffers = new WeakMap<object, Offer | undefined>();

/**
 * Says what has just changed, and offers to change it back. Within a `series`, such as one editor's
 * deletes, taking the offer brings back the one that it replaced.
 */
export function showUndo(message: string, undo: () => unknown, series: object = {}): void {
  function show(offer: Offer | undefined): void {
    latestOffers.set(series, offer);
    if (!offer) return;
    const onPress = (): void => {
      offer.undo();
      show(offer.before);
    };
    showToast(offer.message, { action: { label: 'Undo', onPress } });
  }
  const at = Date.now();
  const latest = latestOffers.get(series);
  show({ message, undo, at, before: latest && at - latest.at < SERIES_MS ? latest : undefined });
}
