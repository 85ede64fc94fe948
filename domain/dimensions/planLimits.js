// The kinds of feature, and how large a plan may grow.
export const FEATURE_KINDS = ['outside', 'bore', 'length', 'other'];

export const PLAN_LIMITS = {
  features: 200,
  stations: 25,
  directions: 2,
  balloon: 12,
  paste: 200_000,
};
