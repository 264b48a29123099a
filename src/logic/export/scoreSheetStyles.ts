/**
 * Monochrome, for any office printer. Lengths are in rem, and 1 rem is 1% of the page width, because iOS and
 * Android lay out a printed page at different pixel densities.
 */
export const SCORE_SHEET_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { font-size: 1vw; -webkit-text-size-adjust: none; }
body { display: flex; flex-direction: column; min-height: 135rem; padding: 4rem 5rem 0; font: 1.35rem/1.4 system-ui, Roboto, 'Noto Sans', sans-serif; color: black; }
header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 0.25rem solid; }
h1 { font: bold 3rem/1.4 Georgia, 'Noto Serif', serif; }
h2 { margin: 1.9rem 0 0.5rem; font-size: 1.55rem; }
.muted { color: dimgray; font-weight: normal; }
.details { margin-top: 0.6rem; }
.result { display: grid; grid-template-columns: 1fr auto 1fr; gap: 2rem; align-items: center; margin-top: 1rem; }
.result b { font-size: 2rem; overflow-wrap: anywhere; }
.result b:first-child { text-align: right; }
.result strong { font-size: 4rem; line-height: 1.1; }
.headline { margin-bottom: 1rem; text-align: center; font-size: 1.5rem; }
.columns { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 2.5rem; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.35rem 0.5rem; border: 0.1rem solid darkgray; text-align: center; }
th { font-size: 1.1rem; }
.name { width: 56%; text-align: left; overflow-wrap: anywhere; }
.notes { margin-top: 0.5rem; font-size: 1.25rem; }
.grid { display: grid; border: solid darkgray; border-width: 0.1rem 0 0 0.1rem; }
.grid svg { display: block; width: 100%; border: solid darkgray; border-width: 0 0.1rem 0.1rem 0; }
svg { fill: none; stroke: black; stroke-width: 0.9; }
text { fill: black; stroke: none; font-size: 7.5px; text-anchor: middle; }
text.unused { fill: darkgray; }
.legend { display: flex; justify-content: space-between; margin-top: 0.8rem; font-size: 1.25rem; }
.legend svg { width: 1.7rem; margin-right: 0.4rem; vertical-align: middle; }
footer { margin-top: auto; display: grid; grid-template-columns: repeat(3, 1fr); gap: 0 3rem; break-inside: avoid; }
footer div { margin-top: 4.2rem; border-top: 0.1rem solid; font-size: 1.25rem; overflow-wrap: anywhere; }
`;
