/** What a teacher typed: its clean form, or a sentence that says what is wrong with it. */
export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };
