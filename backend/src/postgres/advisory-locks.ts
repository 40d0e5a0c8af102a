/** Any numbers will do, as long as they differ and never change. */
export const ADVISORY_LOCKS = { migration: 530_001, catalog: 530_002 } as const;
