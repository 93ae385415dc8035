// A browser clears all of a site's data together, so a spare would go with its project.
export const withSpares = storage => storage;
