export interface Tag {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (Tag | string)[];
}

/** The text that a tag shows on its line, and so without the readings of its ruby. */
export function textOf(node: Tag | string): string {
  if (typeof node === "string") return node;
  let text = node.name === "br" ? "\n" : "";
  for (const child of node.children) {
    if (typeof child === "string" || child.name !== "rt") text += textOf(child);
  }
  return text;
}
