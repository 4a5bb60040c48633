@font-face {
  font-family: 'Document Sans';
  src: url('../fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'Document Sans';
  font-weight: 600;
  src: url('../fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@page {
  size: A4;
  margin: 18mm 14mm;
  font: 8pt 'Document Sans';
  color: #5f6775;

  @top-center {
    width: 100%;
    content: element(running-header);
  }
}

@page :first {
  @top-center {
    content: none;
  }
}

html {
  font: 9.5pt/1.4 'Document Sans';
  color: #111827;
}

body {
  margin: 0;
}

.running-header {
  position: running(running-header);
  text-align: center;
  font-size: 8pt;
  color: #5f6775;
}

header {
  padding-bottom: 3mm;
  border-bottom: 1.5pt solid #1565c0;
  margin-bottom: 4mm;
}

.company {
  margin: 0;
  font-size: 11pt;
  font-weight: 600;
  color: #1565c0;
}

h1 {
  margin: 0;
  font-size: 18pt;
  font-weight: 600;
}

table {
  border-spacing: 0;
}

.label {
  font-size: 8pt;
  color: #5f6775;
}

.details {
  margin-bottom: 5mm;
}

.details td {
  padding: 0;
  padding-inline-end: 5mm;
  vertical-align: top;
}

.report {
  width: 100%;
  table-layout: fixed;
}

.report tr {
  break-inside: avoid;
}

.report th,
.report td {
  box-sizing: border-box;
  padding: 1.2mm 1.5mm;
  border-bottom: 0.5pt solid #e5e7eb;
  text-align: left;
  vertical-align: top;
  overflow-wrap: break-word;
}

.report th {
  background: #e3f2fd;
  color: #1565c0;
  font-weight: 600;
}

.ltr {
  direction: ltr;
}

.rtl {
  direction: rtl;
}

.report .date {
  white-space: nowrap;
}

/* Decimal marks line up on the right in both directions. */
[dir='rtl'] .report th,
[dir='rtl'] .report td,
.report .amount,
.report .number {
  text-align: right;
}

.figure {
  display: inline-block;
  direction: ltr;
  white-space: nowrap;
}

.figure.long {
  font-size: 72%;
}

.figure small {
  font-size: 85%;
}

.report .heading {
  break-after: avoid;
}

.report .heading td {
  padding-top: 4mm;
  color: #1565c0;
  font-weight: 600;
}

.report .subtotal td {
  font-weight: 600;
}

.report .total {
  break-before: avoid;
}

.report .total td {
  border-top: 0.75pt solid #111827;
  border-bottom: 2pt double #111827;
  background: #f5f6f8;
  font-weight: 600;
}

.signatures {
  width: 100%;
  margin-top: 20mm;
  table-layout: fixed;
  break-inside: avoid;
}

.signatures div {
  margin: 0 8mm;
  padding-top: 1mm;
  border-top: 0.5pt solid #111827;
  color: #5f6775;
  text-align: center;
}
