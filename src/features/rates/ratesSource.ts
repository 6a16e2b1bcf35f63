export type RatesResponse =
  | Readonly<{ status: 'modified'; body: string; etag: string | null }>
  | Readonly<{ status: 'notModified' | 'httpError' }>;

export type RatesSource = Readonly<{
  /** Rejects when no complete response arrives. */
  fetchRates: (etag: string | null) => Promise<RatesResponse>;
}>;
