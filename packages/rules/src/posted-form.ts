const ANSWER_PREFIX = "values.";

/** The name of a field's control, which is also the path by which an error names the field. */
export function answerName(key: string): string {
  return ANSWER_PREFIX + key;
}

export function asksForName({ kind, key }: { kind: string; key: string }): boolean {
  return kind === "text" && /^((whats_)?your_|full_?|first_?)*name$/i.test(key);
}

/** A form's controls as the body of `POST /submissions`. The page's script uses it too. */
export function submissionFrom(controls: {
  forEach(visit: (value: unknown, name: string) => void): void;
}): Record<string, unknown> {
  const others: Record<string, unknown> = {};
  const values: Record<string, unknown> = {};
  controls.forEach((value, name) => {
    if (name.startsWith(ANSWER_PREFIX)) values[name.slice(ANSWER_PREFIX.length)] = value;
    else others[name] = value;
  });
  return { ...others, values };
}
