import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { extname, join } from "node:path";

const root = process.env.DIST ?? "dist";

const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".wasm": "application/wasm",
};

createServer((request, response) => {
  const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1");
  const file = join(root, pathname === "/" ? "index.html" : pathname);
  readFile(file).then(
    (body) => {
      response.setHeader("Content-Type", TYPES[extname(file)] ?? "application/octet-stream");
      response.end(body);
    },
    () => response.writeHead(404).end(),
  );
}).listen(Number(process.env.PORT), "127.0.0.1");
