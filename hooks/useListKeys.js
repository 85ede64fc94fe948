// A phone's app hears a keyboard only through a field, so there a scanner types into the search.
export function useListKeys() {}
