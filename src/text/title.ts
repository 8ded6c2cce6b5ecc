export function suggestTitle(raw: string): string {
  const line = /\S.{0,80}/.exec(raw)?.[0].trim() ?? "";
  return line.length > 80 ? `${line.slice(0, 79)}…` : line;
}
