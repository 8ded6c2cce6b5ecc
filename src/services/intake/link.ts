import { UserError } from "@/src/data/userError";
import { requestRules } from "@/src/services/intake/requestRules";

/** The digits rule out a host with a port, such as `localhost:8080`. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const LOCAL_HOST = /^(?:localhost|\d+\.\d+\.\d+\.\d+)(?:[:/?#]|$)/i;
const DOTTED_HOST = /^[^/?#.]+\.[^/?#.]/;
const TRACKING_PARAMETER = /^(?:utm_\w+|fbclid|gclid|msclkid|igshid|mc_cid|mc_eid)=/;
const NOT_AN_ADDRESS = "Enter a web address, such as example.com/article.";

/** The address to request and to store, spelled so that one page has one address. */
export function parseLink(input: string): string {
  const address = withScheme(input.trim());
  if (!/^https?:/i.test(address)) throw new UserError("Only http and https links can be saved.");
  // URL would silently join two lines into one address.
  if (/[\r\n]/.test(address) || !URL.canParse(address)) throw new UserError(NOT_AN_ADDRESS);
  const url = new URL(address);
  if (url.username !== "" || url.password !== "") {
    throw new UserError("A link with a user name or password cannot be saved.");
  }
  if (requestRules.httpsOnly) url.protocol = "https:";
  url.hash = "";
  url.search = url.search
    .slice(1)
    .split("&")
    .filter((parameter) => !TRACKING_PARAMETER.test(parameter))
    .join("&");
  return url.href;
}

function withScheme(typed: string): string {
  if (SCHEME.test(typed)) return typed;
  if (LOCAL_HOST.test(typed)) return `http://${typed}`;
  if (DOTTED_HOST.test(typed)) return `https://${typed}`;
  throw new UserError(NOT_AN_ADDRESS);
}

/** Stands in for the title until the page is read: the address without its scheme and query. */
export function titleOfLink(link: string): string {
  const { host, pathname } = new URL(link);
  return host + unescapePath(pathname.replace(/\/$/, ""));
}

export function fileNameOfLink(link: string): string {
  return titleOfLink(link).split("/").at(-1) ?? link;
}

/** Unlike decodeURIComponent, a query's parser never throws on a stray "%". */
function unescapePath(path: string): string {
  return (
    new URLSearchParams(`path=${path.replace(/[+&]/g, encodeURIComponent)}`).get("path") ?? path
  );
}
