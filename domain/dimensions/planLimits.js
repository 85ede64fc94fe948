// How large a plan may grow. `balloon` and `paste` are in characters.
export const PLAN_LIMITS = {
  features: 200,
  stations: 25,
  directions: 2,
  balloon: 12,
  paste: 200_000,
};
