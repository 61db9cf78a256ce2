import {lightColors} from '../../styles/colors';

const {primary, text, textSecondary, divider} = lightColors;

/** The PDF renderer cannot load the app's font, so the system's is used. */
export const PRESCRIPTION_STYLESHEET = `
  * { margin: 0; box-sizing: border-box; }
  body { font: 11pt/1.5 system-ui, sans-serif; color: ${text}; overflow-wrap: break-word; }
  section { padding: 40pt; }
  section + section { page-break-before: always; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${primary}; }
  h1 { font-size: 20pt; color: ${primary}; }
  h2 { font-size: 15pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th:first-child { width: 30%; }
  th, td { padding: 8pt 0; padding-inline-end: 8pt; border-bottom: 1pt solid ${divider}; text-align: start; vertical-align: top; }
  tr, footer { page-break-inside: avoid; }
  footer { display: flex; justify-content: space-between; align-items: flex-end; padding-top: 56pt; }
  footer div { width: 46%; }
  .patient { padding: 20pt 0; }
  .label { font-size: 9pt; font-weight: normal; color: ${textSecondary}; }
  .strong { font-weight: bold; }
  .line { border-bottom: 1pt solid ${text}; }
`;
