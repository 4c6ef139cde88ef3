import { LIGHT_COLORS as COLORS } from "@/constants/colors";

// Tables and floats, because the print view on iOS breaks pages inside flex containers.
const STYLES = `
  @page {
    size: A4;
    margin: 40pt;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      font: 8pt sans-serif;
      color: ${COLORS.textSecondary};
    }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0;
    font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${COLORS.text};
    overflow-wrap: anywhere;
  }
  h1, h2, p, figure { margin: 0; }
  table { border-collapse: collapse; }
  th, td { padding: 1pt 0; text-align: left; vertical-align: top; }
  th { width: 76pt; padding-right: 10pt; font-weight: 400; color: ${COLORS.textSecondary}; white-space: nowrap; }
  header { overflow: hidden; padding-bottom: 12pt; border-bottom: 2pt solid ${COLORS.primary}; }
  h1 { font-size: 24pt; line-height: 1.2; letter-spacing: -0.5pt; }
  .logo { float: right; max-width: 150pt; max-height: 56pt; margin-left: 16pt; }
  .organisation { font-size: 11pt; font-weight: 700; color: ${COLORS.primary}; }
  .part { font-size: 11pt; font-weight: 700; }
  .filters { margin: 12pt 0; font-size: 10pt; }
  .filters td { font-weight: 600; }
  .totals { width: 100%; margin-bottom: 14pt; table-layout: fixed; background: ${COLORS.inset}; }
  .totals td { padding: 8pt 2pt; font-size: 8pt; text-align: center; }
  .totals b { display: block; font-size: 16pt; line-height: 1.2; }
  .totals td:first-child { background: ${COLORS.text}; color: ${COLORS.card}; }
  article {
    overflow: hidden;
    padding: 10pt 0;
    border-top: 0.75pt solid ${COLORS.tints.slate.background};
    page-break-inside: avoid;
    break-inside: avoid;
  }
  h2 { margin-bottom: 5pt; font-size: 11.5pt; line-height: 1.3; }
  .number { color: ${COLORS.primary}; }
  .status {
    float: right;
    margin-left: 10pt;
    padding: 1.5pt 8pt;
    border-radius: 9pt;
    font-size: 8.5pt;
    font-weight: 700;
  }
  .photos { float: right; clear: right; margin: 2pt 0 4pt 6pt; }
  figure { float: left; width: 128pt; margin-left: 6pt; }
  figure img {
    display: block;
    width: 128pt;
    height: 96pt;
    object-fit: contain;
    border-radius: 4pt;
    background: ${COLORS.inset};
  }
  figcaption { padding-top: 2pt; font-size: 8pt; color: ${COLORS.textSecondary}; }
  .details { overflow: hidden; font-size: 9pt; }
  .description { padding-top: 5pt; white-space: pre-line; }
`;

/** Mustache escapes every `{{value}}`. The triple braces hold data URIs that the app encoded. */
export const PDF_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} · {{organisationName}}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    {{#logoUri}}<img class="logo" alt="" src="{{{logoUri}}}">{{/logoUri}}
    <p class="organisation">{{organisationName}}</p>
    <h1>{{title}}</h1>
    {{#part}}<p class="part">{{part}}</p>{{/part}}
  </header>
  <table class="filters">
    {{#filters}}<tr><th>{{label}}</th><td>{{value}}</td></tr>{{/filters}}
  </table>
  <table class="totals">
    <tr>{{#totals}}<td><b>{{value}}</b>{{label}}</td>{{/totals}}</tr>
  </table>
  {{#reports}}
  <article>
    <span class="status" style="color: {{tint.text}}; background: {{tint.background}}">{{status}}</span>
    <h2><span class="number">#{{number}}</span> {{title}}</h2>
    <div class="photos">
      {{#photos}}
      <figure><img alt="" src="{{{uri}}}"><figcaption>{{caption}}</figcaption></figure>
      {{/photos}}
    </div>
    <div class="details">
      <table>{{#details}}<tr><th>{{label}}</th><td>{{value}}</td></tr>{{/details}}</table>
    </div>
    {{#description}}<p class="description">{{description}}</p>{{/description}}
  </article>
  {{/reports}}
</body>
</html>`;
