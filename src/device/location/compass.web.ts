import type { watchCompass as onPhone } from './compass';

/** A browser's compass is magnetic, well off true north in northern Norway, so none is used. */
export const watchCompass: typeof onPhone = () => () => undefined;
