// The build of sql.js that embeds its WebAssembly, so the preview needs no further asset.
declare module "sql.js/dist/sql-wasm-inline.js" {
  export { default } from "sql.js";
}
