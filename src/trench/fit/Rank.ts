/** How firmly a member keeps to where it was found. Each gives way to those before it. */
export const Rank = {
  survey: 0,
  receiver: 1,
  house: 2,
  hand: 3,
  /** Placed by hand, and then taped to. */
  tapedTo: 4,
  gps: 5,
  /** It was never found anywhere: its readings are all that place it. */
  tape: 6,
} as const;
