/** A large drawing awaits this between its parts, so that the screen keeps moving. */
export type Pause = () => Promise<void>;
