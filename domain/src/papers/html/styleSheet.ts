import {
  BAR_INK,
  CELL_PADDING,
  FOOTER_DROP,
  FOOTER_SIZE,
  PAGE_FRAMES,
  PIXEL,
  RULE_WIDTH,
  SHADE,
  type Orientation,
} from '../layout/metrics';
import { RULE_ROOM } from '../layout/sheetGrids';

/** The desk that shows around the sheets of a preview, in CSS pixels. */
export const DESK_MARGIN = 20;
// A box as tall as the paper can round up and push out an empty page.
const PRINT_SLACK = 8;

function pageRules(orientation: Orientation): string {
  const { width, height, side, top, bottom } = PAGE_FRAMES[orientation];
  return `
@page ${orientation}{size:${width}pt ${height}pt}
.${orientation}{width:${width}pt;height:${height}pt}
.${orientation}>div{width:${width}pt;padding:${top}pt ${side}pt 0}
.${orientation} footer{top:${height - bottom + FOOTER_DROP}pt}
@media print{.${orientation}{page:${orientation};height:${height - PRINT_SLACK}pt}}`;
}

const { portrait } = PAGE_FRAMES;

export const STYLE_SHEET = `
*{box-sizing:border-box;margin:0;padding:0}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact;color-scheme:only light}
body{color:#000;font-family:Arial,Helvetica,Roboto,sans-serif}
section{position:relative;overflow:hidden;background:#fff;page-break-inside:avoid}
section+section{page-break-before:always}
section>div{position:absolute;top:0;left:0}
footer{position:absolute;left:0;right:0;text-align:center;font-size:${FOOTER_SIZE}pt}
header{position:relative}
header:after{content:"";position:absolute;left:0;right:0;bottom:-${RULE_ROOM}pt;border-bottom:3px double #000}
table{width:100%;table-layout:fixed;border-collapse:collapse}
p,h1,h2,td,th{font:inherit;text-align:left;white-space:pre-wrap;overflow-wrap:break-word}
.top>*{vertical-align:top;padding-top:var(--air)}
.numbers td:first-child{white-space:pre}
.b{font-weight:700}.center{text-align:center}.right{text-align:right}.rtl{direction:rtl}
.p{padding-left:${CELL_PADDING - PIXEL}pt;padding-right:${CELL_PADDING - PIXEL}pt}
.f{border:${RULE_WIDTH}pt solid #000}
.s{background:${SHADE};background-clip:padding-box}
.turn{position:relative;height:0}
.turn>div{position:absolute;left:50%;top:0;transform:translate(-50%,-50%) rotate(-90deg)}
.bar{background:${SHADE}}.bar>div{height:.9em;background:${BAR_INK}}
.leader{display:flex;align-items:baseline}
.leader:after{content:"";flex:1;margin-left:4pt;border-bottom:1px dotted #000}
${pageRules('portrait')}${pageRules('landscape')}
@media print{
.upright .landscape{page:portrait;width:${portrait.width}pt;height:${portrait.height - PRINT_SLACK}pt}
.upright .landscape>div{transform-origin:0 0;transform:translateY(${portrait.height}pt) rotate(-90deg)}
}
@media screen{
section{margin:${DESK_MARGIN}px auto;box-shadow:0 2px 10px rgba(15,23,42,.3)}
section:nth-child(n+13){content-visibility:auto}
}`;
