/** Returns undefined for invalid JSON. The SyntaxError is dropped because it can quote card text. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
