export interface Keeping {
  /** The system has not promised to keep the app's data. */
  isAtRisk: boolean;
  isInstalled: boolean;
}

/** A phone keeps an app's data until the app is removed. */
export const checkKeeping = async (): Promise<Keeping> => ({ isAtRisk: false, isInstalled: true });
